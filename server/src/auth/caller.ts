import { todayIn } from '@smart-home/domain/rules/dates';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { Member } from '@smart-home/domain/schemas/account';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import type { Tx } from '../db/write';
import { errors } from '../http/errors';

/** An active member, with the organization's time zone. */
export interface Caller extends Member {
  timeZone: string;
}

export async function findCaller(db: Db, memberId: string): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('members')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .select(['members.id', 'orgId', 'userId', 'displayName', 'email', 'role', 'timeZone'])
    .where('members.id', '=', memberId)
    .where('active', '=', 1)
    .executeTakeFirst();
  return row && { ...row, active: true };
}

/** The member is read on every request, so a removal takes effect at once. */
export async function authenticate(context: Context, token: string): Promise<Caller> {
  const memberId = await context.accessTokens.verify(token);
  const caller = memberId && (await findCaller(context.db, memberId));
  if (!caller) throw errors.notSignedIn();
  return caller;
}

export function actorOf(caller: Member, tx: Tx): Actor {
  return { memberId: caller.id, memberName: caller.displayName, now: tx.now };
}

export function todayFor(context: Context, caller: Caller): string {
  return todayIn(caller, context.now());
}
