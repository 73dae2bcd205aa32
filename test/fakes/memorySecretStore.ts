import type { SecretStore } from '../../src/services/SecretStore';

export function createMemorySecretStore(): SecretStore {
  const secrets = new Map();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}
