import { ObservableValue } from '../domain/ObservableValue';
import { getPreference, setPreference } from './preferences';
import type { LiveQuery, Storage } from './Storage';

const MAX_RECENT_LOOK_COUNT = 12;

export type LookListKey = 'favoriteLookIds' | 'recentLookIds';

/** WatermelonDB does not report changes to its key-value storage, so observers read again when this changes. */
const writeCount = new ObservableValue(0);

async function readLookList(storage: Storage, key: LookListKey): Promise<string[]> {
  return (await getPreference(storage, key)) ?? [];
}

async function updateLookList(storage: Storage, key: LookListKey, update: (ids: string[]) => string[]): Promise<void> {
  await storage.database.write(async () => setPreference(storage, key, update(await readLookList(storage, key))));
  writeCount.setValue(writeCount.getValue() + 1);
}

export function observeLookList(storage: Storage, key: LookListKey): LiveQuery<string[]> {
  return (onValue, onError) => {
    const reportList = () => void readLookList(storage, key).then(onValue, onError);
    reportList();
    return writeCount.addListener(reportList);
  };
}

export function toggleFavoriteLook(storage: Storage, lookId: string): Promise<void> {
  return updateLookList(storage, 'favoriteLookIds', (ids) =>
    ids.includes(lookId) ? ids.filter((id) => id !== lookId) : [lookId, ...ids],
  );
}

export function recordRecentLook(storage: Storage, lookId: string): Promise<void> {
  return updateLookList(storage, 'recentLookIds', (ids) =>
    [...new Set([lookId, ...ids])].slice(0, MAX_RECENT_LOOK_COUNT),
  );
}
