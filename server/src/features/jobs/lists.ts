import { hasRole } from '@smart-home/domain/rules/roles';
import type { Member } from '@smart-home/domain/schemas/account';
import type { List } from '@smart-home/domain/schemas/fields';
import type { Job, JobsQuery } from '@smart-home/domain/schemas/job';
import { sql } from 'kysely';
import { countRows, listed, offsetOf } from '../../db/rows';
import type { Db } from '../../db/schema';
import { type JobsSelection, selectJobs, toJob, UNDATED } from './rows';
import { searchCondition } from './search';
import { readTotals } from './tallies';

/** The SQL form of the domain's `jobsInView`. */
export async function listJobs(db: Db, caller: Member, query: JobsQuery, today: string): Promise<List<Job>> {
  const { view, projectId, propertyId, status, scheduledDate: day, search } = query;
  const isPersonal = view === 'today' || view === 'attention';
  const own = isPersonal || !hasRole(caller.role, 'manager');
  const owner = own ? { assigneeId: caller.id } : { orgId: caller.orgId };
  const filter = { scope: own ? caller.id : caller.orgId, propertyId, status };
  const isTallied = !isPersonal && !projectId && !day && !search;
  const totals = isTallied ? await readTotals(db, filter, today) : undefined;

  const filtered = selectJobs(db).where((eb) => eb.and({ ...owner, projectId, propertyId, status, day }));
  const matching = search ? filtered.where(await searchCondition(db, caller.orgId, search, today)) : filtered;
  const jobs = inView(matching, view, today, totals?.lastPastDay).orderBy('unitSortKey').orderBy('id');
  const rows = await jobs.limit(query.size).offset(offsetOf(query)).execute();
  const total = totals?.[view === 'past' || view === 'upcoming' ? view : 'all'];
  return listed(rows.map(toJob), query, async () => total ?? countRows(jobs));
}

function inView(
  jobs: JobsSelection,
  view: JobsQuery['view'],
  today: string,
  lastPastDay?: string,
): JobsSelection {
  switch (view) {
    case undefined:
      return jobs;
    case 'today':
      return jobs.where('day', '=', today);
    case 'upcoming':
      return jobs.where('day', '>', today).where('status', '<>', 'completed').orderBy('day');
    case 'past':
      return (lastPastDay ? jobs.where('day', '<=', lastPastDay) : jobs)
        .where(sql<boolean>`(day > ${UNDATED} and day < ${today} or status = 'completed')`)
        .orderBy('day', 'desc');
    case 'attention':
      return jobs
        .where('status', 'in', ['scheduled', 'in_progress', 'rejected', 'approved'])
        .where('day', '<>', today)
        .where(sql<boolean>`(day < ${today} or status in ('rejected', 'approved'))`)
        .orderBy(sql`case status when 'rejected' then 0 when 'approved' then 2 else 1 end`)
        .orderBy('day');
  }
}
