import type { Storage } from './Storage';

interface Preferences {
  /** An ISO 639-1 code. Without one the app follows the device. */
  language: string;
  /** Both lists have the newest look first. */
  favoriteLookIds: string[];
  recentLookIds: string[];
}

export function getPreference<Key extends keyof Preferences>(
  { database }: Storage,
  key: Key,
): Promise<Preferences[Key] | undefined> {
  return database.localStorage.get<Preferences[Key]>(key);
}

/** Undefined restores the default. */
export function setPreference<Key extends keyof Preferences>(
  { database }: Storage,
  key: Key,
  value: Preferences[Key] | undefined,
): Promise<void> {
  return value === undefined ? database.localStorage.remove(key) : database.localStorage.set(key, value);
}
