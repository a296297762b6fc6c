import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from '../../context';
import { type Tx, write } from '../../db/write';
import type { FailedPairing, PairingAnswer } from '../../platform/platform';
import { lockJob } from '../jobs/access';
import { type Attempt, changeAttempt, changeIfSame, failure, findAttempt, safeWords } from './attempts';
import { locateDevice, lockDevices } from './devices';
import { LEFT_SINCE, recordJoin } from './joins';

/** Stores what the platform said of an attempt when it was asked at `askedAt`. */
export async function recordAnswer(
  context: Context,
  asked: Attempt,
  answer: PairingAnswer,
  askedAt: string,
): Promise<void> {
  if (answer.state === 'pending') return explainWait(context, asked, answer.message);
  await write(context, async (tx) => {
    await lockDevices(tx, asked.orgId);
    if (!(await findAttempt(tx.db, asked.id))?.awaited) return;
    const job = await lockJob(tx, asked.jobId);
    const attempt = await findAttempt(tx.db, asked.id);
    if (!attempt?.awaited) return;

    if (answer.state === 'failed') return recordFailure(tx, job, attempt, answer, askedAt);
    if (answer.left) return changeAttempt(tx, attempt, failure(attempt, LEFT_SINCE), job);
    await recordJoin(tx, job, attempt, { ...answer, askedAt, fromOtherUnit: answer.movedFrom !== undefined });
  });
}

/** Shows the platform's prompt, or why it gave no answer, on an attempt that is pending. */
export async function explainWait(
  context: Context,
  attempt: Attempt,
  words: string | undefined,
): Promise<void> {
  const message = words === undefined ? null : safeWords(attempt, words);
  if (attempt.state === 'pending' && message !== attempt.message)
    await changeIfSame(context, attempt, { message });
}

async function recordFailure(
  tx: Tx,
  job: JobDetail,
  attempt: Attempt,
  { message, stray, elsewhere }: FailedPairing,
  askedAt: string,
): Promise<void> {
  const words = safeWords(attempt, message);
  if (stray) return recordJoin(tx, job, attempt, { ...stray, askedAt, fault: words });
  if (!elsewhere) return changeAttempt(tx, attempt, failure(attempt, words), job);

  const platformDeviceId = elsewhere.deviceId;
  const { conflict = { message: words, movable: true } } = await locateDevice(tx, attempt, {
    platformDeviceId,
  });
  const offer = conflict.movable ? { platformDeviceId } : {};
  await changeAttempt(tx, attempt, { ...failure(attempt, conflict.message), ...offer }, job);
}
