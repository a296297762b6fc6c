import { utcOffsetMinutes } from '@smart-home/domain/rules/dates';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Member, Organization } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import type { Tx } from '../../db/write';

export async function readOrganization(context: Context, orgId: string): Promise<Organization> {
  const { id, name, timeZone, platformKey, platformDemo, createdAt } = await context.db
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

export type Teammate = Pick<Member, 'id' | 'orgId' | 'userId' | 'role'>;

export function readTeam(db: Db, orgId: string): Promise<Teammate[]> {
  return db
    .selectFrom('members')
    .select(['id', 'orgId', 'userId', 'role'])
    .where((eb) => eb.and({ orgId, active: 1 }))
    .execute();
}

/** The active members, of whom none can join or leave until the write ends. */
export async function lockTeam(tx: Tx, orgId: string): Promise<Teammate[]> {
  await tx.db
    .updateTable('organizations')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', orgId)
    .execute();
  return readTeam(tx.db, orgId);
}
