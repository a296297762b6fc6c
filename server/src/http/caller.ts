import type { Member } from '@smart-home/domain/schemas/account';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { errors } from './errors';

const TOKEN_LIFETIME_SECONDS = 15 * 60;

/** A signed-in, active member, with the organization's time zone. */
export interface Caller extends Member {
  timeZone: string;
  sessionId: string;
}

const tokenKey = ({ secret }: Context): Buffer => secret.key('access token');

export function issueAccessToken(context: Context, { id, role, sessionId }: Caller): Promise<string> {
  return new SignJWT({ role, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(id)
    .setExpirationTime(Math.floor(context.now() / 1000) + TOKEN_LIFETIME_SECONDS)
    .sign(tokenKey(context));
}

/** The session is read on every request, so a removal, a new role or a new password takes effect at once. */
export async function authenticate(context: Context, token: string): Promise<Caller> {
  const options = { algorithms: ['HS256'], currentDate: new Date(context.now()) };
  const verified = await jwtVerify<{ sid: string }>(token, tokenKey(context), options).catch(() => undefined);
  if (!verified) throw errors.notSignedIn();
  return readCaller(context.db, verified.payload.sid);
}

export async function readCaller(db: Db, sessionId: string): Promise<Caller> {
  const member = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .select(['members.id', 'orgId', 'userId', 'displayName', 'email', 'role', 'timeZone'])
    .where('sessions.id', '=', sessionId)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow(errors.notSignedIn);
  return { ...member, active: true, sessionId };
}
