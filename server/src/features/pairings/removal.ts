import { randomUUID } from 'node:crypto';
import { withHistory } from '@smart-home/domain/rules/history';
import { findTask } from '@smart-home/domain/rules/jobs';
import { NOT_LINKED } from '@smart-home/domain/rules/pairing';
import type { Actor } from '@smart-home/domain/rules/tasks';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import { type Tx, write } from '../../db/write';
import { errors } from '../../http/errors';
import { orFault, PlatformError, type RemovalAnswer } from '../../platform/platform';
import { findPlatform } from '../integration/link';
import { unitIn } from '../integration/units';
import { restAfter, watchPending } from '../integration/watch';
import { lockJob } from '../jobs/access';
import { saveJob } from '../jobs/save';
import { readActor } from '../organizations/queries';
import { changeAttempt, readAttempt, safeWords } from './attempts';
import { changeDevice, type Device } from './devices';

const findDevice = (db: Db, id: string): Promise<Device | undefined> =>
  db.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst();

/** Begins to take a pairing's device out of a locked job's unit. `byHand` says that it is out already. */
export async function openRemoval(
  tx: Tx,
  job: JobDetail,
  id: string,
  actor: Actor,
  byHand = false,
): Promise<void> {
  const device = await findDevice(tx.db, id);
  if (!device || device.state === 'removed') return;
  if (device.state === 'taken') {
    if (!byHand) throw errors.wrongState('This device has left the unit already');
    await tx.db.deleteFrom('devices').where('id', '=', id).execute();
    return saveJob(tx, job);
  }
  if (device.state === 'serving' && findTask(job, device.taskId).status === 'done') {
    throw errors.wrongState('This device’s task is done. A manager has to send it back first.');
  }
  if (device.state === 'removing' && !byHand) return;

  const reason = device.reason || `${actor.memberName} took it off its task.`;
  const removal = { removalKey: randomUUID(), removedBy: actor.memberId };
  await changeDevice(tx, device, {
    state: byHand ? 'removed' : 'removing',
    reason,
    message: null,
    ...removal,
  });
  const after = byHand ? withRemoval(job, device, actor, ' It was removed on the platform by hand.') : job;
  if (device.state !== 'serving') return saveJob(tx, job, after);
  const change = { state: 'failed', cause: 'removed', message: reason, platformDeviceId: null } as const;
  await changeAttempt(tx, await readAttempt(tx.db, id), change, job, after);
}

function withRemoval(job: JobDetail, device: Device, actor: Actor, how = ''): JobDetail {
  const reason = `Device id ${device.platformDeviceId}.${how}`;
  return withHistory(job, { kind: 'device_removed', title: device.deviceName, reason }, actor);
}

/** Safe to repeat, from any process: the call has the removal's key. Says how long to leave it alone afterwards. */
export async function sendRemoval(context: Context, id: string): Promise<number> {
  const device = await findDevice(context.db, id);
  if (device?.state !== 'removing') return 0;
  const answer = await askToRemove(context, device);
  const words = answer.state === 'removed' ? undefined : answer.message;
  const message = words ? safeWords(await readAttempt(context.db, id), words) : null;

  if (answer.state !== 'pending' || message !== device.message) {
    await write(context, async (tx) => {
      const job = await lockJob(tx, device.jobId);
      const current = await findDevice(tx.db, id);
      if (current?.state !== 'removing' || current.removalKey !== device.removalKey) return;
      const ending =
        answer.state !== 'pending' && ({ state: answer.state === 'removed' ? 'removed' : 'stray' } as const);
      await changeDevice(tx, device, { message, ...ending });
      const actor = await readActor(tx, device.removedBy ?? '');
      await saveJob(tx, job, answer.state === 'removed' ? withRemoval(job, device, actor) : job);
    });
  }
  return restAfter(context.now() - Date.parse(device.since), 0);
}

async function askToRemove(context: Context, device: Device): Promise<RemovalAnswer> {
  const platform = await findPlatform(context, device.orgId);
  if (!platform) return { state: 'pending', message: NOT_LINKED };
  const target = { ...unitIn(device), deviceId: device.platformDeviceId };
  const answer = await orFault(platform.removeDevice(device.removalKey ?? '', target));
  if (!(answer instanceof PlatformError)) return answer;
  // Any other fault leaves it pending, because the platform may have begun.
  return answer.fault === 'refused'
    ? { state: 'failed', message: answer.message }
    : { state: 'pending', message: answer.whileRetrying };
}

export function watchRemovals(context: Context): void {
  watchPending(context, {
    name: 'Following removals',
    pending: () =>
      context.db
        .selectFrom('devices')
        .select(['id', 'removalKey as stage'])
        .where('state', '=', 'removing')
        .execute(),
    follow: (id) => sendRemoval(context, id),
  });
}
