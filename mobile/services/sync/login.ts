import type { Role, Session } from '@smart-home/domain/schemas/account';
import { jwtDecode } from 'jwt-decode';
import type { TokenStore } from './ports';
import { hasStatus, RequestError, signedOut } from './requestError';
import type { Api, Transport } from './transport';

/** A token this close to expiry is renewed first, so that a slow upload does not outlive it. */
const EXPIRY_MARGIN_MS = 60_000;

/** One member's tokens. A call stays with the login that it started under, and fails once that has ended. */
export interface Login {
  api: Api;
  accessToken: () => Promise<string>;
  /** Resolves when no renewal is under way any more. */
  end: () => Promise<unknown>;
}

interface Options {
  memberId: string;
  /** Absent after a restart: the access token is never stored. */
  accessToken?: string;
  transport: Transport;
  tokenStore: TokenStore;
  serverNow: () => number;
  onRenewed: (session: Session) => void;
  /** `removal` is the server's word that the membership has ended. */
  onRefused: (removal?: string) => void;
}

export function readClaims(accessToken: string): { role: Role; exp: number } {
  return jwtDecode(accessToken);
}

export function createLogin(options: Options): Login {
  const { memberId, transport, tokenStore, serverNow, onRenewed, onRefused } = options;
  let current = options.accessToken;
  let renewing: Promise<string> | undefined;
  let ended = false;

  function assertActive(): void {
    if (ended) throw signedOut();
  }

  async function askForSession(): Promise<Session | RequestError | null> {
    const refreshToken = await tokenStore.read();
    assertActive();
    if (refreshToken === null) return null;
    const body = refreshToken ? { refreshToken } : {};
    try {
      return await transport()('POST /auth/refresh', { body });
    } catch (error) {
      if (hasStatus(error, 401)) return error;
      throw error;
    }
  }

  async function renew(): Promise<string> {
    const session = await askForSession();
    assertActive();
    if (session instanceof RequestError) {
      onRefused(session.code === 'member_removed' ? session.message : undefined);
      throw signedOut();
    }
    // Tabs share one cookie, which may be someone else's by now.
    if (session?.member.id !== memberId) {
      onRefused();
      throw signedOut();
    }
    // On a full disk the old token goes on working, because its replacement is never used.
    await tokenStore.write(session.refreshToken).catch(() => undefined);
    assertActive();
    current = session.accessToken;
    onRenewed(session);
    return current;
  }

  async function accessToken(): Promise<string> {
    assertActive();
    if (current && readClaims(current).exp * 1000 - EXPIRY_MARGIN_MS > serverNow()) return current;
    renewing ??= renew().finally(() => (renewing = undefined));
    return renewing;
  }

  async function attempt<Reply>(call: (api: Api) => Promise<Reply>, token: string): Promise<Reply> {
    assertActive();
    try {
      return await call(transport(token));
    } catch (error) {
      if (hasStatus(error, 401) && current === token) current = undefined;
      throw error;
    } finally {
      // A late reply must not land in the next member's screens.
      assertActive();
    }
  }

  return {
    accessToken,
    async api(name, ...input) {
      const call = (api: Api) => api(name, ...input);
      const token = await accessToken();
      try {
        return await attempt(call, token);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        return attempt(call, await accessToken());
      }
    },
    end() {
      ended = true;
      return Promise.allSettled([renewing]);
    },
  };
}
