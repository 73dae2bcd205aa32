import * as v from 'valibot';
import type { SecretStore } from '../services/SecretStore';

/** Reads a JSON secret. An unreadable or invalid one counts as missing, so that it cannot keep the app from opening. */
export async function readStoredSecret<Value>(
  secretStore: SecretStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  try {
    const json = await secretStore.getSecret(key);
    return json === null ? null : v.parse(schema, JSON.parse(json));
  } catch (error) {
    console.warn(`Cannot read the secret "${key}"`, error);
    return null;
  }
}

export function writeStoredSecret(secretStore: SecretStore, key: string, value: object | null): Promise<void> {
  return value ? secretStore.setSecret(key, JSON.stringify(value)) : secretStore.deleteSecret(key);
}
