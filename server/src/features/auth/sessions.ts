import { randomUUID } from 'node:crypto';
import type { Member, Session } from '@smart-home/domain/schemas/account';
import { endSessions } from '../../db/endSessions';
import { later, type Tx, write } from '../../db/write';
import { type Caller, issueAccessToken, readCaller } from '../../http/caller';
import { errors } from '../../http/errors';
import type { PublicRequest } from '../../http/handler';
import { hashToken, randomToken } from '../../runtime/secret';
import { readOrganization } from '../organizations/queries';
import { readCookie, setCookie } from './cookies';
import { rememberAddress, rememberDevice } from './recognition';

const IDLE_LIFETIME_MS = 90 * 86_400_000;
const COOKIE = 'refreshToken';

export interface Grant {
  sessionId: string;
  refreshToken: string;
}

// Another site cannot set this header, so it cannot make a browser spend its cookie.
const usesCookie = ({ http }: PublicRequest): boolean => http.request.headers['x-session-cookie'] === '1';

const presentedToken = (request: PublicRequest, inBody = ''): string =>
  usesCookie(request) ? readCookie(request.http.request, COOKIE) : inBody;

export async function openSession(
  request: PublicRequest,
  tx: Tx,
  member: Pick<Member, 'id' | 'email'>,
  recoveryUntil: string | null = null,
): Promise<Grant> {
  const id = randomUUID();
  const refreshToken = randomToken();
  const expiresAt = later(tx, IDLE_LIFETIME_MS);
  await tx.db
    .insertInto('sessions')
    .values({ id, tokenHash: hashToken(refreshToken), memberId: member.id, recoveryUntil, expiresAt })
    .execute();
  await rememberAddress(request, tx, member);
  return { sessionId: id, refreshToken };
}

/**
 * A token works until its replacement is used. The replacement is derived from it, so a lost reply or
 * several refreshes at once all lead to the same one.
 */
export function renewSession(request: PublicRequest, inBody: string | undefined): Promise<Grant> {
  const token = presentedToken(request, inBody);
  const tokenHash = hashToken(token);
  const refreshToken = request.context.secret.derive('refresh token', token);
  return write(request.context, async (tx) => {
    const session = await tx.db
      .updateTable('sessions')
      .set({ tokenHash, nextTokenHash: hashToken(refreshToken), expiresAt: later(tx, IDLE_LIFETIME_MS) })
      .where((eb) => eb.or({ tokenHash, nextTokenHash: tokenHash }))
      .where('expiresAt', '>', tx.now)
      .returning(['id', 'memberId'])
      .executeTakeFirstOrThrow(errors.notSignedIn);
    await assertStillMember(tx, session.memberId);
    return { sessionId: session.id, refreshToken };
  });
}

/** A former member's sessions open nothing. They stay until they expire, so that each phone can be told why. */
async function assertStillMember(tx: Tx, memberId: string): Promise<void> {
  const { active, name, requestedAt } = await tx.db
    .selectFrom('members')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .leftJoin('deletionRequests', 'deletionRequests.userId', 'members.userId')
    .select(['active', 'name', 'requestedAt'])
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow(errors.notSignedIn);
  if (!active) throw requestedAt ? errors.accountDeleted() : errors.memberRemoved(name);
}

export async function closeSession(request: PublicRequest, inBody: string | undefined): Promise<void> {
  const tokenHash = hashToken(presentedToken(request, inBody));
  await write(request.context, (tx) =>
    endSessions(tx, (eb) => eb.or({ tokenHash, nextTokenHash: tokenHash })),
  );
  if (usesCookie(request)) setCookie(request, COOKIE, '', 0);
}

/** Unused sign-in links end too. */
export async function endOtherSessions(tx: Tx, { id, sessionId }: Caller): Promise<void> {
  // Links first: one that is being spent at this moment has then made its session.
  await tx.db.deleteFrom('signInLinks').where('memberId', '=', id).execute();
  await endSessions(tx, (eb) => eb('memberId', '=', id).and('id', '!=', sessionId));
}

/** The reply to any call that signs someone in. Call it after the grant is committed. */
export async function sessionReply(request: PublicRequest, grant: Grant): Promise<Session> {
  const { context, db, http } = request;
  const member = await readCaller(db, grant.sessionId);
  // With a caller, the reply is not held back along with a flood from the same address.
  http.request.setDecorator('caller', member);
  if (usesCookie(request)) setCookie(request, COOKIE, grant.refreshToken, IDLE_LIFETIME_MS);
  rememberDevice(request, member.email);
  return {
    accessToken: await issueAccessToken(context, member),
    refreshToken: usesCookie(request) ? '' : grant.refreshToken,
    member,
    organization: await readOrganization(context, member.orgId),
  };
}
