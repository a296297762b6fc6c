import type { Member } from '@smart-home/domain/schemas/account';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { later, type Tx } from '../../db/write';
import { clientAddress } from '../../http/address';
import type { PublicRequest } from '../../http/handler';
import type { Source } from './attempts';
import { readCookie, setCookie } from './cookies';

// The devices and addresses that a member has signed in from. Being known opens nothing: it only keeps a
// stranger's wrong passwords from counting against them.

const KNOWN_FOR_MS = 365 * 86_400_000;
const COOKIE = 'knownTo';
const MEMBERS_PER_DEVICE = 20;

const deviceMark = ({ secret }: Context, email: string): string =>
  secret.derive('known device', email).slice(0, 22);

const marksOn = (request: FastifyRequest): string[] => readCookie(request, COOKIE).match(/[\w-]{22}/g) ?? [];

const addressKey = ({ context, http }: PublicRequest, email: string): string =>
  context.secret.derive('known address', `${email} ${clientAddress(http.request)}`);

export function isKnownDevice({ context, http }: PublicRequest, email: string): boolean {
  return marksOn(http.request).includes(deviceMark(context, email));
}

/** It never looks the account up, so its timing does not say whether there is one. */
export async function sourceOf(request: PublicRequest, email: string): Promise<Source> {
  const key = addressKey(request, email);
  if (isKnownDevice(request, email)) return { circle: 'known device', key };
  const known = await request.db
    .selectFrom('knownAddresses')
    .select('memberId')
    .where('addressKey', '=', key)
    .executeTakeFirst();
  return { circle: known ? 'known address' : 'stranger', key };
}

/** A phone's own HTTP client keeps this cookie, as a browser does. */
export function rememberDevice(request: PublicRequest, email: string): void {
  const marks = new Set([deviceMark(request.context, email), ...marksOn(request.http.request)]);
  setCookie(request, COOKIE, [...marks].slice(0, MEMBERS_PER_DEVICE).join('.'), KNOWN_FOR_MS);
}

export async function rememberAddress(
  request: PublicRequest,
  tx: Tx,
  member: Pick<Member, 'id' | 'email'>,
): Promise<void> {
  const known = { memberId: member.id, expiresAt: later(tx, KNOWN_FOR_MS) };
  await tx.db
    .insertInto('knownAddresses')
    .values({ addressKey: addressKey(request, member.email), ...known })
    .onConflict((conflict) => conflict.column('addressKey').doUpdateSet(known))
    .execute();
}
