import AsyncStorage from '@react-native-async-storage/async-storage';

/** @returns {import('../driverTypes.js').KeyValueStore} */
export function createKeyValueStore() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
