import { installer } from '@smart-home/domain/testing/builders';
import { sync } from '@/services/device';

const claims = btoa(JSON.stringify({ sub: installer.memberId, role: 'installer', exp: 4_000_000_000 }));
const FIXED_ACCOUNT = {
  member: { id: installer.memberId, displayName: installer.memberName, role: 'installer' },
  organization: { timeZone: 'UTC' },
};
const session = {
  accessToken: `header.${claims.replace(/=/g, '')}.signature`,
  refreshToken: 'fixed-refresh-token',
  ...FIXED_ACCOUNT,
};

/** Signs in without starting the sync timers. Every other call gets `reply`. */
export function signInWithFixedToken(reply: object = {}): Promise<void> {
  globalThis.fetch = jest.fn(async (url) => {
    const text = async () => JSON.stringify(String(url).startsWith('/api/auth/') ? session : reply);
    return { status: 200, headers: new Map([['X-Server-Time', String(Date.now())]]), text };
  }) as never;
  return sync.signIn('POST /auth/login', { body: { email: '', password: '' } });
}
