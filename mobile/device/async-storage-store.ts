import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../src/ports';

export const asyncStorageStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  // multiGet rejects an empty key list on Android.
  getMany: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
