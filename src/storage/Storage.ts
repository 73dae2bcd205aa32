import type { Database } from '@nozbe/watermelondb';
import type { Observable } from '@nozbe/watermelondb/utils/rx';
import type { FileSystem } from '../services/FileSystem';

/** The rows and the files, which repositories keep consistent with each other. */
export interface Storage {
  database: Database;
  fileSystem: FileSystem;
}

/** A live query. It calls `onValue` with the first result and after each change, and returns its unsubscribe function. */
export type LiveQuery<Value> = (onValue: (value: Value) => void, onError: (error: unknown) => void) => () => void;

/** Adapts a WatermelonDB observable, mapping its mutable records to plain data with `mapValue`. */
export function createLiveQuery<Input, Value>(
  observable: Observable<Input>,
  mapValue: (input: Input) => Value,
): LiveQuery<Value> {
  return (onValue, onError) => {
    const subscription = observable.subscribe({ next: (input) => onValue(mapValue(input)), error: onError });
    return () => subscription.unsubscribe();
  };
}
