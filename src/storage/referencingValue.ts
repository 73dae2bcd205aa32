import { commitWithFileReferences } from './fileReferences';
import type { Storage } from './Storage';

/** Returns the value under `key`, after the writes that are already queued. */
export function getReferencingValue<Value>({ database }: Storage, key: string): Promise<Value | undefined> {
  return database.read(() => database.localStorage.get<Value>(key));
}

/** Stores `value` under `key`, which also owns references to the files of `getPaths`, so that they outlive their other users. */
export function saveReferencingValue<Value>(
  storage: Storage,
  key: string,
  value: Value,
  getPaths: (value: Value) => string[],
): Promise<void> {
  const { database } = storage;
  const setReferences = (values: Value[]) =>
    commitWithFileReferences(storage, new Map([[key, values.flatMap(getPaths)]]), () => []);
  return database.write(async () => {
    // The value is not part of a transaction, so both values keep their files until it is written.
    await setReferences([(await database.localStorage.get<Value>(key)) ?? value, value]);
    await database.localStorage.set(key, value);
    await setReferences([value]);
  });
}
