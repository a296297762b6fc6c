import { randomUUID } from 'node:crypto';
import { unitSortKey } from '@smart-home/domain/rules/unitLabels';
import type { Db, Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { readSelection } from './access';
import { recordChanges } from './changes';
import { UNDATED } from './rows';

const NAMED_IN_MESSAGE = 10;

function named(labels: string[]): string {
  const more = labels.length - NAMED_IN_MESSAGE;
  return labels.slice(0, NAMED_IN_MESSAGE).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** Lock the project first. `field` is where a form shows the refusal. */
export async function assertUnitsFree(
  db: Db,
  projectId: string,
  labels: string[],
  field: string,
): Promise<void> {
  const keys = labels.map(unitSortKey);
  const repeated = labels.filter((label, index) => keys.indexOf(unitSortKey(label)) < index);
  if (repeated.length > 0) throw errors.invalidField(field, `Listed more than once: ${named(repeated)}`);
  const taken = await db
    .selectFrom('jobs')
    .select('unitLabel')
    .where('projectId', '=', projectId)
    .where('unitSortKey', 'in', keys)
    .orderBy('unitSortKey')
    .execute();
  if (taken.length > 0) {
    throw errors.invalidField(field, `Already in this project: ${named(taken.map((job) => job.unitLabel))}`);
  }
}

/** Adds a job for each label to a locked project, and gives their ids. */
export async function addUnits(tx: Tx, project: Tables['projects'], labels: string[]): Promise<string[]> {
  const { id: projectId, orgId, propertyId } = project;
  if (project.status === 'archived') throw errors.wrongState('This project is archived. Restore it first.');
  await assertUnitsFree(tx.db, projectId, labels, 'unitLabels');
  const rows = labels.map((unitLabel) => ({
    id: randomUUID(),
    orgId,
    projectId,
    propertyId,
    unitLabel,
    unitSortKey: unitSortKey(unitLabel),
    day: UNDATED,
    status: 'unassigned' as const,
    notes: '',
    reviewRound: 0,
    tasksDone: 0,
    tasksTotal: 0,
    tasksBlocked: 0,
    updatedAt: tx.now,
    version: 1,
  }));
  await tx.db.insertInto('jobs').values(rows).execute();
  const jobIds = rows.map(({ id }) => id);
  const changes = (await readSelection(tx.db, jobIds)).map((after) => ({ after }));
  await recordChanges(tx, orgId, changes);
  return jobIds;
}
