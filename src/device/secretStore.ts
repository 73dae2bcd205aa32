import type * as Keychain from 'react-native-keychain';
import type { SecretStore } from '../services/SecretStore';

export function createSecretStore(keychain: typeof Keychain): SecretStore {
  return {
    async getSecret(service) {
      const credentials = await keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async setSecret(service, value) {
      // Readable without a prompt while the phone is locked, because the camera opens from the lock screen.
      await keychain.setGenericPassword(service, value, {
        service,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async deleteSecret(service) {
      await keychain.resetGenericPassword({ service });
    },
  };
}
