import type { SecretStore } from '../../src/services/SecretStore';

export const browserSecretStore: SecretStore = {
  getSecret: (key) => Promise.resolve(localStorage.getItem(key)),
  setSecret(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  deleteSecret(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};
