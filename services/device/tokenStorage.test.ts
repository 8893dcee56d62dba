import { deviceTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test('a saved token is loaded from the secure store', async () => {
  await deviceTokenStorage.save('token');

  expect(await deviceTokenStorage.load()).toBe('token');
});

test('a cleared token is gone', async () => {
  await deviceTokenStorage.save('token');

  await deviceTokenStorage.clear();

  expect(await deviceTokenStorage.load()).toBeNull();
});
