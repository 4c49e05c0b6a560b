import type { TokenStorage } from '../../src/services/tokenStorage';

export const TOKEN_STORAGE_KEY = 'dev.sessionToken';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
