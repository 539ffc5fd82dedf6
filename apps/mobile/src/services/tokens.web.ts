import type { TokenStore } from './api-client';

const KEY = 'credentials';

/** Browsers have no keychain. */
export const tokens: TokenStore = {
  read: () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  async write(credentials) {
    if (credentials) localStorage.setItem(KEY, JSON.stringify(credentials));
    else localStorage.removeItem(KEY);
  },
};
