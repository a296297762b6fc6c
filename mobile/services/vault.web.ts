import type { Vault } from './engine/ports';

/** The browser keeps the refresh token in an HttpOnly cookie, which the app never sees. */
export const vault: Vault = {
  headers: { 'X-Session-Cookie': '1' },
  read: async () => '',
  write: async () => undefined,
  clear: async () => undefined,
};
