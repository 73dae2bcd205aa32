import { openTestServices, reopenStorage } from '../../test/fakes/testServices';
import { recordRecentLook, toggleFavoriteLook } from './lookLists';
import { getPreference } from './preferences';

test('concurrent toggles of favorites all apply and survive a restart', async () => {
  const services = await openTestServices();
  await Promise.all(['a', 'b', 'c', 'b'].map((lookId) => toggleFavoriteLook(services, lookId)));
  expect(await getPreference(await reopenStorage(services), 'favoriteLookIds')).toEqual(['c', 'a']);
});

test('recent looks are the latest 12 distinct ones, newest first', async () => {
  const services = await openTestServices();
  for (const lookId of 'abcdefghijklmc') await recordRecentLook(services, lookId);
  expect(await getPreference(services, 'recentLookIds')).toEqual([...'cmlkjihgfedb']);
});
