import { utcOffsetMinutes } from '@smart-home/domain/rules/dates';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { Member, Organization } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';

export async function readOrganization(context: Context, orgId: string): Promise<Organization> {
  const { id, name, timeZone, platformKey, platformKeyRefused, platformDemo, createdAt } = await context.db
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return {
    id,
    name,
    timeZone,
    utcOffsetMinutes: utcOffsetMinutes({ timeZone }, context.now()),
    platformLinked: platformKey !== null,
    platformKeyRefused: platformKeyRefused === 1,
    platformDemo: platformDemo === 1,
    createdAt,
  };
}

export type NameOf = (memberId: string) => string;

/** Records keep members' ids and never their names, so a removed member's name is gone from all of them. */
export async function readNames(db: Db, memberIds: (string | null)[]): Promise<NameOf> {
  const ids = [...new Set(memberIds)].filter((id) => id !== null);
  const members =
    ids.length === 0
      ? []
      : await db
          .selectFrom('members')
          .select(['id', 'displayName'])
          .where('id', 'in', ids)
          .where('active', '=', 1)
          .execute();
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  return (memberId) => names.get(memberId) ?? FORMER_MEMBER;
}

/** The actor for work that finishes after the member's request has ended. */
export async function readActor(tx: Tx, memberId: string): Promise<Actor> {
  const nameOf = await readNames(tx.db, [memberId]);
  return { memberId, memberName: nameOf(memberId), now: tx.now };
}

export type Teammate = Pick<Member, 'id' | 'orgId' | 'userId' | 'role'>;

export function readTeam(db: Db, orgId: string): Promise<Teammate[]> {
  return db
    .selectFrom('members')
    .select(['id', 'orgId', 'userId', 'role'])
    .where((eb) => eb.and({ orgId, active: 1 }))
    .execute();
}

export async function assertOnTeam(db: Db, orgId: string, memberId: string): Promise<void> {
  const team = await readTeam(db, orgId);
  if (!team.some(({ id }) => id === memberId)) throw errors.notFound('member');
}

/** Reads the active members, and keeps anyone from joining or leaving until the write ends. */
export async function lockTeam(tx: Tx, orgId: string): Promise<Teammate[]> {
  await tx.db
    .updateTable('organizations')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', orgId)
    .execute();
  return readTeam(tx.db, orgId);
}

/** `lockTeam` for an admin's action. Another admin may have removed or demoted them since the request began. */
export async function lockTeamAsAdmin(tx: Tx, admin: Teammate): Promise<Teammate[]> {
  const team = await lockTeam(tx, admin.orgId);
  const role = team.find(({ id }) => id === admin.id)?.role;
  if (role !== 'admin') throw role ? errors.notAllowed() : errors.notSignedIn();
  return team;
}
