import { withHistory } from '@smart-home/domain/rules/history';
import { findTask, isWorkable, withTask } from '@smart-home/domain/rules/jobs';
import { reopen } from '@smart-home/domain/rules/tasks';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Tables } from '../../db/schema';
import type { Tx } from '../../db/write';
import { lockJob } from '../jobs/access';
import { saveJob } from '../jobs/save';
import { readActor } from '../organizations/queries';
import { type Attempt, changeAttempt, readAttempt } from './attempts';

export type Device = Tables['devices'];

/** Another task has the device. */
export interface Conflict {
  message: string;
  /** The installer may confirm that the device was moved. */
  movable: boolean;
}

/** What the record says of a device, as one task sees it. */
export interface Whereabouts {
  device?: Device;
  conflict?: Conflict;
}

const PAST_WORK: Partial<Record<Job['status'], string>> = { submitted: 'waiting for QA' };

export const placeOf = (job: Job): string => `${unitName(job.unitLabel)} at ${job.propertyName}`;

/** Take this before any job's lock. It keeps two tasks from claiming one device at the same moment. */
export async function lockDevices(tx: Tx, orgId: string): Promise<void> {
  await tx.db
    .updateTable('organizations')
    .set((eb) => ({ platformDemo: eb.ref('platformDemo') }))
    .where('id', '=', orgId)
    .execute();
}

export async function changeDevice(tx: Tx, { id }: Device, change: Partial<Device>): Promise<void> {
  await tx.db
    .updateTable('devices')
    .set({ ...change, ...(change.state && { since: tx.now }) })
    .where('id', '=', id)
    .execute();
}

/** By any of its names. Locks the jobs concerned. A task keeps its claim to a device that was taken from it, until someone acts on that. */
export async function locateDevice(
  tx: Tx,
  { orgId, taskId }: Pick<Attempt, 'orgId' | 'taskId'>,
  names: { deviceKey?: string; platformDeviceId?: string },
): Promise<Whereabouts> {
  const query = tx.db
    .selectFrom('devices')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((eb) => eb.or(names))
    .orderBy('pairedAt', 'desc');
  for (const { jobId } of await query.execute()) await lockJob(tx, jobId);
  const rows = await query.execute();
  const device = rows.find(({ state }) => state !== 'taken');
  const claim = device?.state === 'serving' ? device : rows.find(({ state }) => state === 'taken');
  if (!claim || claim.taskId === taskId) return { device };

  const job = await lockJob(tx, claim.jobId);
  const message = `This device is already paired in ${placeOf(job)}, for “${findTask(job, claim.taskId).title}”.`;
  if (isWorkable(job)) return { device, conflict: { message, movable: true } };
  const way = `That job is ${PAST_WORK[job.status] ?? job.status}, so use another device or ask a manager.`;
  return { device, conflict: { message: `${message} ${way}`, movable: false } };
}

/**
 * Takes a device off the job that had it, once the platform has paired it by `attempt` for `destination`. Its task
 * reopens if that job can be worked. Where nobody `agreed` to the move, the loss stays listed for managers.
 */
export async function recordDeparture(
  tx: Tx,
  device: Device,
  attempt: Attempt,
  destination: Job,
  agreed: boolean,
): Promise<void> {
  const { state, jobId, taskId, deviceName: title } = device;
  const job = await lockJob(tx, jobId);
  const actor = await readActor(tx, attempt.requestedBy);
  const where = jobId === destination.id ? 'another task' : placeOf(destination);
  const reason = agreed
    ? `The device was moved to ${where}.`
    : `The platform moved the device to ${where}, where its label was scanned.`;
  const leavesTask = state === 'serving' && taskId !== attempt.taskId;

  if (leavesTask) {
    const task = findTask(job, taskId);
    const reopens = isWorkable(job) && task.status === 'done' && task.waiver === null;
    const noted = withHistory(job, { kind: 'device_moved', task, reason }, actor);
    const change = { state: 'failed', cause: 'moved_away', message: reason, platformDeviceId: null } as const;
    const after = reopens ? withTask(noted, reopen(task, tx.now)) : noted;
    await changeAttempt(tx, await readAttempt(tx.db, device.id), change, job, after);
  } else if (state === 'stray' && jobId !== destination.id) {
    await saveJob(tx, job, withHistory(job, { kind: 'device_moved', title, reason }, actor));
  }
  if (leavesTask && !agreed) await changeDevice(tx, device, { state: 'taken', reason });
  else await tx.db.deleteFrom('devices').where('id', '=', device.id).execute();
}
