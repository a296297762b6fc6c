import { findTask, workRefusal } from '@smart-home/domain/rules/jobs';
import { completePairing } from '@smart-home/domain/rules/pairing';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { lockJob } from '../jobs/access';
import { hideCodes } from '../../labels/hideCodes';
import { readActor } from '../organizations/queries';
import type { PairingAnswer } from '../../platform/platform';
import {
  announce,
  type Attempt,
  changeAttempt,
  changeTaskAttempts,
  findAttempt,
  latestAttempt,
} from './attempts';
import { claimDevice, lockDevices } from './claims';

/** The platform's words, without any setup code that they quote. */
export function safeWords(attempt: Attempt, words: string): string {
  return attempt.hasSecret ? hideCodes(words) : words;
}

/** Changes an attempt if it is still pending, whichever process gets there first. */
export async function changePending(
  context: Context,
  attempt: Attempt,
  change: Partial<Attempt>,
): Promise<void> {
  await write(context, async (tx) => {
    const job = await lockJob(tx, attempt.jobId);
    const current = await findAttempt(tx.db, attempt.id);
    if (current?.state === 'pending') await announce(tx, await changeAttempt(tx, current, change), job);
  });
}

export async function recordAnswer(context: Context, attempt: Attempt, answer: PairingAnswer): Promise<void> {
  if (answer.state === 'paired') return recordDevice(context, attempt, answer);
  if (attempt.state !== 'pending') return;
  if (answer.state === 'failed') {
    const message = safeWords(attempt, answer.message);
    await changePending(context, attempt, { state: 'failed', message, awaited: 0 });
  } else if (attempt.message !== null) {
    await changePending(context, attempt, { message: null });
  }
}

/** All of a task's awaited attempts are for the same device, so a success for any marks the latest as paired. */
async function recordDevice(
  context: Context,
  answered: Attempt,
  { deviceId: platformDeviceId, deviceName }: Extract<PairingAnswer, { state: 'paired' }>,
): Promise<void> {
  const { orgId, jobId, taskId } = answered;
  await write(context, async (tx) => {
    await lockDevices(tx, orgId);
    const found = await lockJob(tx, jobId);
    const attempt = await latestAttempt(tx.db, taskId);
    if (!attempt || !(await findAttempt(tx.db, answered.id))?.awaited) return;
    await changeTaskAttempts(tx, taskId, { awaited: 0 });
    // A late join must not change a task that has been finished some other way.
    if (attempt.state === 'failed' && workRefusal(found, findTask(found, taskId))) return;

    const conflict = await claimDevice(tx, attempt, { platformDeviceId });
    const job = await lockJob(tx, jobId);
    if (conflict) {
      const { message, movable } = conflict;
      const change = {
        state: 'failed',
        message,
        platformDeviceId: movable ? platformDeviceId : null,
      } as const;
      return announce(tx, await changeAttempt(tx, attempt, change), job);
    }

    await changeTaskAttempts(tx, taskId, { holdsDevice: 0 });
    const paired = await changeAttempt(tx, attempt, {
      state: 'paired',
      message: null,
      platformDeviceId,
      deviceName: safeWords(attempt, deviceName) || null,
      holdsDevice: 1,
    });
    const actor = await readActor(tx, attempt.requestedBy);
    await announce(tx, paired, job, completePairing(job, taskId, actor));
  });
}
