import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../src/ports';

export const asyncStorageStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) =>
    (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
