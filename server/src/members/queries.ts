import { utcOffsetMinutes } from '@smart-home/domain/rules/dates';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Organization } from '@smart-home/domain/schemas/account';
import type { Context } from '../context';
import type { Db } from '../db/schema';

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
