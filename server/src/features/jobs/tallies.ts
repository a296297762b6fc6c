import { compareText } from '@smart-home/domain/rules/unitLabels';
import type { Job, JobStatus } from '@smart-home/domain/schemas/job';
import { type SelectQueryBuilder, sql } from 'kysely';
import { batches } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { UNDATED } from './rows';

// Stored counts of jobs, so that a list's total costs the same however long the history grows.
// A job is counted for its organization and its assignee, by property and by day. Rows marked `*` hold the
// sums over all properties or all dates.

/** Sorts after UNDATED and before every date. */
const ANY_DATE = '*';
const ANY_PROPERTY = '*';

export interface Counted {
  job: Job;
  by: number;
}

function placesOf(orgId: string, job: Job): Omit<Tables['jobTallies'], 'total'>[] {
  const { assigneeId, scheduledDate, status } = job;
  const days = scheduledDate ? [scheduledDate, ANY_DATE] : [UNDATED];
  return (assigneeId ? [orgId, assigneeId] : [orgId]).flatMap((scope) =>
    [job.propertyId, ANY_PROPERTY].flatMap((propertyId) =>
      days.map((day) => ({ orgId, scope, propertyId, day, status })),
    ),
  );
}

export async function adjustTallies(tx: Tx, orgId: string, counted: Counted[]): Promise<void> {
  const tallies = new Map<string, Tables['jobTallies']>();
  for (const { job, by } of counted) {
    for (const place of placesOf(orgId, job)) {
      const key = Object.values(place).join();
      tallies.set(key, { ...place, total: (tallies.get(key)?.total ?? 0) + by });
    }
  }
  // In one order for every write, so that two cannot deadlock.
  const moved = [...tallies]
    .filter(([, { total }]) => total !== 0)
    .sort(([a], [b]) => compareText(a, b))
    .map(([, tally]) => tally);
  for (const batch of batches(moved)) {
    await tx.db
      .insertInto('jobTallies')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['scope', 'day', 'propertyId', 'status'])
          .doUpdateSet((eb) => ({ total: eb('jobTallies.total', '+', eb.ref('excluded.total')) })),
      )
      .execute();
  }
}

export interface TallyFilter {
  scope: string;
  propertyId?: string;
  status?: JobStatus;
}

export interface Totals {
  all: number;
  upcoming: number;
  past: number;
  /** No job in Past is dated after this, so its query can start here. */
  lastPastDay: string;
}

export function readTotals(db: Db, filter: TallyFilter, today: string): Promise<Totals> {
  const { scope, propertyId = ANY_PROPERTY, status } = filter;
  const tallies = db
    .selectFrom('jobTallies')
    .select(['day', 'status', 'total'])
    .where((eb) => eb.and({ scope, propertyId, status }))
    .where('total', '>', sql.lit(0));
  const completed = sql`status = 'completed'`;
  const sumOf = (total: unknown) => sql<number>`coalesce(sum(${total}), 0)`;
  return db
    .selectFrom(
      tallies
        .where('day', '<=', ANY_DATE)
        .unionAll(tallies.where('day', '>=', today))
        .as('tallies'),
    )
    .select([
      sumOf(sql`case when day <= ${ANY_DATE} then total end`).as('all'),
      sumOf(sql`case when day > ${today} and not ${completed} then total end`).as('upcoming'),
      // Past is every dated job and every completed one, less those still to be done today or later.
      sumOf(sql`case
        when day = ${ANY_DATE} or day = ${UNDATED} and ${completed} then total
        when day >= ${today} and not ${completed} then -total end`).as('past'),
      sql<string>`coalesce(max(case when day > ${today} and ${completed} then day end), ${today})`.as(
        'lastPastDay',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function daysWithJobs(db: Db, orgId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('jobTallies')
    .select('day')
    .distinct()
    .where((eb) => eb.and({ scope: orgId, propertyId: ANY_PROPERTY }))
    .where('day', '>', ANY_DATE)
    .where('total', '>', sql.lit(0))
    .execute();
  return rows.map(({ day }) => day);
}

export function propertiesWorkedBy(
  db: Db,
  memberId: string,
): SelectQueryBuilder<Tables, 'jobTallies', { propertyId: string }> {
  return db
    .selectFrom('jobTallies')
    .select('propertyId')
    .where('scope', '=', memberId)
    .where('day', '<=', ANY_DATE)
    .where('total', '>', sql.lit(0));
}
