import * as Keychain from 'react-native-keychain';

import type {KeyValueStorage} from '../types';

/** Stores each key as its own keychain service. Backups do not carry it to another device. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const entry = await Keychain.getGenericPassword({service: key});
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({service: key});
  },
};
