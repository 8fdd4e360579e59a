// AsyncStorage, with Android's limit on a value, and the keychain.
const mockStorage = (globalThis.storageState ??= {
  values: new Map(),
  keychain: new Map(),
  keychainLocked: false,
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async key => mockStorage.values.get(key) ?? null,
  removeItem: async key => void mockStorage.values.delete(key),
  async setItem(key, value) {
    if (value.length > 2_000_000)
      throw new Error('Row too big to fit into CursorWindow');
    mockStorage.values.set(key, value);
  },
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  async getItemAsync(key) {
    if (mockStorage.keychainLocked)
      throw new Error('User interaction is not allowed.');
    return mockStorage.keychain.get(key)?.value ?? null;
  },
  setItemAsync: async (key, value, options) =>
    void mockStorage.keychain.set(key, { value, ...options }),
  deleteItemAsync: async key => void mockStorage.keychain.delete(key),
}));

module.exports = { storage: mockStorage };
