import { randomUUID } from 'node:crypto';
import type { Session } from '@smart-home/domain/schemas/account';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { later, type Tx } from '../../db/write';
import { issueAccessToken, readCaller } from '../../http/caller';
import { errors } from '../../http/errors';
import { readOrganization } from '../organizations/queries';
import { hashToken, randomToken } from '../../runtime/secret';

const IDLE_LIFETIME_MS = 90 * 86_400_000;
const COOKIE = 'refreshToken';
const COOKIE_PATH = '/api/auth';

export interface Grant {
  sessionId: string;
  refreshToken: string;
}

export async function openSession(tx: Tx, memberId: string): Promise<Grant> {
  const id = randomUUID();
  const refreshToken = randomToken();
  await tx.db
    .insertInto('sessions')
    .values({ id, tokenHash: hashToken(refreshToken), memberId, expiresAt: later(tx, IDLE_LIFETIME_MS) })
    .execute();
  return { sessionId: id, refreshToken };
}

/**
 * A token works until its replacement is used. The replacement is derived from it, so a lost reply or
 * several refreshes at once all lead to the same one.
 */
export async function rotateSession(context: Context, tx: Tx, token: string): Promise<Grant> {
  const tokenHash = hashToken(token);
  const refreshToken = context.secret.derive('refresh token', token);
  const session = await tx.db
    .updateTable('sessions')
    .set({ tokenHash, nextTokenHash: hashToken(refreshToken), expiresAt: later(tx, IDLE_LIFETIME_MS) })
    .where((eb) => eb.or({ tokenHash, nextTokenHash: tokenHash }))
    .where('expiresAt', '>', tx.now)
    .returning('id')
    .executeTakeFirst();
  if (!session) throw errors.notSignedIn();
  return { sessionId: session.id, refreshToken };
}

export async function closeSession(tx: Tx, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  await tx.db
    .deleteFrom('sessions')
    .where((eb) => eb.or({ tokenHash, nextTokenHash: tokenHash }))
    .execute();
}

/** Ends a member's sessions and unused sign-in links. All their sockets close; a kept session's reconnects. */
export async function endSessions(tx: Tx, memberId: string, { except = '' } = {}): Promise<void> {
  await tx.db.deleteFrom('sessions').where('memberId', '=', memberId).where('id', '!=', except).execute();
  await tx.db.deleteFrom('signInLinks').where('memberId', '=', memberId).execute();
  tx.afterCommit(({ realtime }) => realtime.disconnect(memberId));
}

// Another site cannot set this header, so it cannot make a browser spend its cookie.
const usesCookie = (request: FastifyRequest): boolean => request.headers['x-session-cookie'] === '1';

export function presentedToken(request: FastifyRequest, inBody: string | undefined): string {
  if (!usesCookie(request)) return inBody ?? '';
  return request.server.parseCookie(request.headers.cookie ?? '')[COOKIE] ?? '';
}

export function clearSessionCookie(reply: FastifyReply): void {
  if (!usesCookie(reply.request)) return;
  reply.header('set-cookie', reply.server.serializeCookie(COOKIE, '', { path: COOKIE_PATH, maxAge: 0 }));
}

/** The reply to any call that signs someone in. Call it after the grant is committed. */
export async function sessionReply(context: Context, reply: FastifyReply, grant: Grant): Promise<Session> {
  const member = await readCaller(context.db, grant.sessionId);
  const session = {
    accessToken: await issueAccessToken(context, member),
    refreshToken: grant.refreshToken,
    member,
    organization: await readOrganization(context, member.orgId),
  };
  if (!usesCookie(reply.request)) return session;
  const cookie = reply.server.serializeCookie(COOKIE, grant.refreshToken, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: context.publicUrl().startsWith('https:'),
    maxAge: IDLE_LIFETIME_MS / 1000,
  });
  reply.header('set-cookie', cookie);
  return { ...session, refreshToken: '' };
}
