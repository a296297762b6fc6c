import { findTask, isWorkable, withTask } from '@smart-home/domain/rules/jobs';
import { reopen } from '@smart-home/domain/rules/tasks';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Tx } from '../../db/write';
import { lockJob } from '../jobs/access';
import { announce, type Attempt } from './attempts';

/** Another task has the device. */
export interface Conflict {
  message: string;
  /** The installer may confirm that the device was moved. */
  movable: boolean;
}

type Device = { deviceKey: string } | { platformDeviceId: string };

/** Take this before any job's lock. It keeps two tasks from claiming one device at the same moment. */
export async function lockDevices(tx: Tx, orgId: string): Promise<void> {
  await tx.db
    .updateTable('organizations')
    .set((eb) => ({ platformDemo: eb.ref('platformDemo') }))
    .where('id', '=', orgId)
    .execute();
}

/**
 * A device counts for one task only. If another task has it, this gives the conflict, unless the installer
 * confirmed a move and that job is open: then the other task loses the device and reopens. That task may be
 * in the claimant's own job, so load the job again afterwards.
 */
export async function claimDevice(
  tx: Tx,
  claimant: Pick<Attempt, 'orgId' | 'taskId' | 'moved'>,
  device: Device,
): Promise<Conflict | undefined> {
  const holder = await tx.db
    .selectFrom('pairings')
    .selectAll()
    .where((eb) => eb.and({ orgId: claimant.orgId, ...device }))
    .where('taskId', '!=', claimant.taskId)
    .where((eb) => eb.or([eb('holdsDevice', '=', 1), eb('state', '=', 'pending')]))
    // A pending attempt comes first: nothing can be taken from a task that is pairing right now.
    .orderBy('holdsDevice')
    .executeTakeFirst();
  if (!holder) return undefined;

  const job = await lockJob(tx, holder.jobId);
  const task = findTask(job, holder.taskId);
  const place = `${unitName(job.unitLabel)} at ${job.propertyName}, for “${task.title}”`;
  if (holder.state === 'pending') {
    return { message: `This device is being paired in ${place}. Wait for that to end.`, movable: false };
  }
  const message = `This device is already paired in ${place}.`;
  if (!isWorkable(job))
    return { message: `${message} That job is closed, so use another device.`, movable: false };
  if (!claimant.moved) return { message, movable: true };

  // All of that task's paired attempts are failed. One left would let it be marked done with only a note.
  await tx.db
    .updateTable('pairings')
    .set({
      state: 'failed',
      message: 'The device was moved to another task',
      platformDeviceId: null,
      holdsDevice: 0,
    })
    .where((eb) => eb.and({ taskId: task.id, state: 'paired' }))
    .execute();
  const reopened = task.status === 'done' ? withTask(job, reopen(task, tx.now)) : job;
  await announce(tx, { ...holder, state: 'failed' }, job, reopened);
  return undefined;
}
