import { matchesName, readSearch } from '@smart-home/domain/rules/search';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import { daysWithJobs } from './tallies';

/**
 * The SQL form of the domain's `matchesSearch`. An organization has few names and dates beside its jobs, so
 * the domain's own tests pick those.
 */
export async function searchCondition(
  db: Db,
  orgId: string,
  typed: string,
  today: string,
): Promise<Expression<SqlBool>> {
  const { words, dated } = readSearch(typed, today);
  const members = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'active'])
    .where('orgId', '=', orgId)
    .execute();
  const eb = expressionBuilder<Tables, 'jobs'>();
  const among = (column: 'assigneeId' | 'day', values: string[]): Expression<SqlBool> =>
    values.length > 0 ? eb(column, 'in', values) : eb.or([]);

  function has(some: string): Expression<SqlBool> {
    const named = members.filter(({ displayName, active }) =>
      matchesName(active ? displayName : FORMER_MEMBER, some),
    );
    // A sort key ends with \u0001 and the unit's key.
    const pattern = `%\u0001%${some.replace(/[%_!]/g, '!$&')}%`;
    return eb.or([
      sql<boolean>`"unitSortKey" like ${pattern} escape '!'`,
      among(
        'assigneeId',
        named.map(({ id }) => id),
      ),
    ]);
  }
  if (!dated) return has(words);
  const days = (await daysWithJobs(db, orgId)).filter(dated.isOn);
  return eb.or([has(words), eb.and([among('day', days), has(dated.words)])]);
}
