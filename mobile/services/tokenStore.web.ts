import type { TokenStore } from './sync/ports';

/** The browser keeps the refresh token in an HttpOnly cookie, which the app never sees. */
export const tokenStore: TokenStore = {
  headers: { 'X-Session-Cookie': '1' },
  read: async () => '',
  write: async () => undefined,
  clear: async () => undefined,
};
