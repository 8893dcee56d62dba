import { TOKEN_KEY, type TokenStorage } from '../tokenStorage';

export const browserTokenStorage: TokenStorage = {
  load: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
