import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../device';

export const storage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  async multiSet(entries) {
    // AsyncStorage throws when `entries` is empty.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
