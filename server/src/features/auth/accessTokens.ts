import type { Member } from '@smart-home/domain/schemas/account';
import { jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';
import type { Secret } from '../../secret';

const LIFETIME_SECONDS = 15 * 60;

interface Claims {
  sid: string;
  exp?: number;
}

export interface AccessTokens {
  issue(member: Member, sessionId: string): Promise<string>;
  /** The session's id, or undefined when the token is forged or expired. */
  verify(token: string): Promise<string | undefined>;
}

export function createAccessTokens(secret: Secret, now: () => number): AccessTokens {
  const key = secret.key('access token');
  // Checking a signature costs more than all the rest of a read, so each token is checked once.
  const checked = new LruMap<Claims>(5000);
  return {
    issue: ({ id, role }, sessionId) =>
      new SignJWT({ role, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(id)
        .setExpirationTime(Math.floor(now() / 1000) + LIFETIME_SECONDS)
        .sign(key),
    async verify(token) {
      let claims = checked.get(token);
      if (!claims) {
        const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
        claims = (await jwtVerify<Claims>(token, key, options).catch(() => undefined))?.payload;
        if (claims) checked.set(token, claims);
      }
      return claims?.exp && now() < claims.exp * 1000 ? claims.sid : undefined;
    },
  };
}
