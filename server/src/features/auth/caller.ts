import { todayIn } from '@smart-home/domain/rules/dates';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { Member } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';

/** A signed-in, active member, with the organization's time zone. */
export interface Caller extends Member {
  timeZone: string;
  sessionId: string;
}

const activeMember = prepared(['sessionId'], (db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .select(['members.id', 'orgId', 'userId', 'displayName', 'email', 'role', 'timeZone'])
    .select('sessions.id as sessionId')
    .where('sessions.id', '=', sessionId)
    .where('active', '=', 1),
);

export async function findCaller(db: Db, sessionId: string): Promise<Caller | undefined> {
  const [row] = await activeMember(db, { sessionId });
  return row && Object.assign(row, { active: true });
}

/** The session is read on every request, so a removal or a new password takes effect at once. */
export async function authenticate(context: Context, token: string): Promise<Caller> {
  const sessionId = await context.accessTokens.verify(token);
  const caller = sessionId && (await findCaller(context.db, sessionId));
  if (!caller) throw errors.notSignedIn();
  return caller;
}

export function actorOf(caller: Member, tx: Tx): Actor {
  return { memberId: caller.id, memberName: caller.displayName, now: tx.now };
}

// Asking Intl for a zone's date costs as much as a query, and the answer holds for the whole minute.
const todays = new Map<string, { minute: number; date: string }>();

export function todayFor(context: Context, caller: Caller): string {
  const now = context.now();
  const minute = Math.floor(now / 60_000);
  const known = todays.get(caller.timeZone);
  if (known?.minute === minute) return known.date;
  const date = todayIn(caller, now);
  todays.set(caller.timeZone, { minute, date });
  return date;
}
