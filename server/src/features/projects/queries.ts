import { isOverdue, percentComplete, projectStatus } from '@smart-home/domain/rules/projects';
import type { List, PageQuery } from '@smart-home/domain/schemas/fields';
import type { Project, Property } from '@smart-home/domain/schemas/project';
import { type RawBuilder, sql } from 'kysely';
import { countRows, listed, offsetOf } from '../../db/rows';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';

type ProjectRow = Tables['projects'];

export function readProperty(db: Db, orgId: string, id: string): Promise<Property> {
  return db
    .selectFrom('properties')
    .selectAll()
    .where((eb) => eb.and({ id, orgId }))
    .executeTakeFirstOrThrow(() => errors.notFound('property'));
}

// Literals, so that the index of unfinished jobs is used.
const countUnfinished = (condition: RawBuilder<unknown>) =>
  sql<number>`(select count(*) from jobs
    where jobs."projectId" = projects.id and jobs.status <> 'completed' and ${condition})`;

const projectsOf = (db: Db, orgId: string) =>
  db
    .selectFrom('projects')
    .innerJoin('properties', 'properties.id', 'projects.propertyId')
    .selectAll('projects')
    .select([
      'properties.name as propertyName',
      'properties.unitCount as propertyUnitCount',
      sql<number>`"jobsCompleted" + ${countUnfinished(sql`jobs.status = 'approved'`)}`.as('jobsInstalled'),
      // The SQL form of the domain's `needsInstaller`.
      countUnfinished(
        sql`coalesce("assigneeId", '') not in (select id from members where "orgId" = ${orgId} and active = 1)`,
      ).as('jobsNeedingInstaller'),
    ])
    .where('projects.orgId', '=', orgId);

function toProject(row: Omit<Project, 'percentComplete' | 'overdue'>, today: string): Project {
  return { ...row, percentComplete: percentComplete(row), overdue: isOverdue(row, today) };
}

/** Active, completed, then archived, each by deadline. */
export async function listProjects(
  db: Db,
  orgId: string,
  page: PageQuery,
  today: string,
): Promise<List<Project>> {
  const rows = await projectsOf(db, orgId)
    .orderBy(sql`status = 'archived'`)
    .orderBy('status')
    .orderBy('deadline')
    .orderBy('projects.id')
    .limit(page.size)
    .offset(offsetOf(page))
    .execute();
  const items = rows.map((row) => toProject(row, today));
  return listed(items, page, () => countRows(db.selectFrom('projects').where('orgId', '=', orgId)));
}

export async function readProject(db: Db, orgId: string, id: string, today: string): Promise<Project> {
  const row = await projectsOf(db, orgId).where('projects.id', '=', id).executeTakeFirst();
  if (!row) throw errors.notFound('project');
  return toProject(row, today);
}

/** Holds the project until the write ends. */
export async function lockProject(tx: Tx, orgId: string, id: string): Promise<ProjectRow> {
  const project = await tx.db
    .updateTable('projects')
    .set((eb) => ({ jobsTotal: eb.ref('jobsTotal') }))
    .where((eb) => eb.and({ id, orgId }))
    .returningAll()
    .executeTakeFirst();
  if (!project) throw errors.notFound('project');
  return project;
}

/** Keeps a project's counts true, and with them its status. */
export async function adjustProject(
  tx: Tx,
  orgId: string,
  id: string,
  by: Pick<Project, 'jobsTotal' | 'jobsCompleted'>,
): Promise<void> {
  const project = await lockProject(tx, orgId, id);
  const counts = {
    jobsTotal: project.jobsTotal + by.jobsTotal,
    jobsCompleted: project.jobsCompleted + by.jobsCompleted,
  };
  await tx.db
    .updateTable('projects')
    .set({ ...counts, status: projectStatus(project.status, counts) })
    .where('id', '=', id)
    .execute();
}
