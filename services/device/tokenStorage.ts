import * as SecureStore from 'expo-secure-store';

import { TOKEN_KEY, type TokenStorage } from '../tokenStorage';

// A tapped notification or a resumed upload can start the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  load: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  save: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
