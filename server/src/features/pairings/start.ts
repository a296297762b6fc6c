import { assertCanWork, findTask, startJob } from '@smart-home/domain/rules/jobs';
import type { Member } from '@smart-home/domain/schemas/account';
import type { PairingInput } from '@smart-home/domain/schemas/pairing';
import type { Context } from '../../context';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import type { Label } from '../../labels/label';
import { deviceKey } from '../../labels/readLabel';
import { orFault, type PairingRequest, type Platform, PlatformError } from '../../platform/platform';
import { bindToUnit, unitIn } from '../integration/units';
import { lockJobFor } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { saveJob } from '../jobs/save';
import { announceAttempt, cancelAttempts } from '../jobs/taskPairings';
import { type Attempt, changeIfSame, failure, latestAttempt, safeWords } from './attempts';
import { locateDevice, lockDevices, placeOf } from './devices';
import { recordAnswer } from './settle';

/** A masked code names no device, so two of a kind count as the same until the platform says otherwise. */
function isSameDevice(attempt: Attempt, label: Label): boolean {
  return label.unique ? attempt.deviceKey === deviceKey(label) : attempt.serial === label.serial;
}

export interface Scan extends Omit<PairingInput, 'serial'> {
  jobId: string;
  label: Label;
}

export interface Opened {
  id: string;
  /** For a new attempt: what to hand to the platform. */
  request?: Pick<PairingRequest, 'code' | 'move'>;
}

/** Stores a new attempt, or finds the one that this scan repeats. */
export async function openAttempt(tx: Tx, caller: Member, id: string, scan: Scan): Promise<Opened> {
  const { jobId, taskId, label, deviceCategory } = scan;
  const { orgId } = caller;
  await lockDevices(tx, orgId);
  const job = await lockJobFor(tx, caller, jobId);
  const task = findTask(job, taskId);
  const latest = await latestAttempt(tx.db, taskId);
  const repeated = latest && isSameDevice(latest, label) ? latest : undefined;
  if (repeated?.state === 'pending' || (repeated?.state === 'paired' && task.status === 'done')) {
    return { id: repeated.id };
  }
  assertCanWork(job, task);
  if (latest?.state === 'pending') {
    throw errors.wrongState('Another device is being paired for this task. Wait for it, or cancel it.');
  }
  if (label.doubt && !scan.confirmed) throw errors.doubtful(label.doubt, label.maySerial);
  const move = await claimDevice(tx, orgId, scan, repeated);

  // The installer has turned to another device.
  if (!repeated) await cancelAttempts(tx, job, taskId);
  const attempt = await tx.db
    .insertInto('pairings')
    .values({
      ...{ id, orgId, jobId, taskId, deviceCategory },
      attempt: (latest?.attempt ?? 0) + 1,
      serial: label.serial,
      deviceKey: deviceKey(label),
      hasSecret: label.hasSecret ? 1 : 0,
      moved: scan.moved ? 1 : 0,
      state: 'pending',
      awaited: 1,
      requestedBy: caller.id,
      requestedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await saveJob(tx, job, startJob(job));
  announceAttempt(tx, job, attempt);
  return { id, request: { code: label.code, ...(move && { move }) } };
}

/**
 * Refuses a device that another task has, and says whether the platform may take it from another unit. Nothing
 * changes for that task until the pairing succeeds. A masked code is known by what the platform said of it last time.
 */
async function claimDevice(
  tx: Tx,
  orgId: string,
  scan: Scan,
  repeated: Attempt | undefined,
): Promise<boolean> {
  const { taskId, moved = false } = scan;
  const key = deviceKey(scan.label);
  const offered = repeated?.state === 'failed' && moved ? repeated.platformDeviceId : null;
  if (key) await assertNotBeingPaired(tx, orgId, key);
  const name = offered ? { platformDeviceId: offered } : key && { deviceKey: key };
  if (!name) return false;

  const { device, conflict } = await locateDevice(tx, { orgId, taskId }, name);
  if (conflict && !(moved && conflict.movable))
    throw errors.alreadyPaired(conflict.message, conflict.movable);
  return offered !== null || (device !== undefined && device.state !== 'removed');
}

async function assertNotBeingPaired(tx: Tx, orgId: string, key: string): Promise<void> {
  const rival = await tx.db
    .selectFrom('pairings')
    .select(['jobId', 'taskId'])
    .where((eb) => eb.and({ orgId, deviceKey: key, state: 'pending', awaited: eb.lit(1) }))
    .executeTakeFirst();
  if (!rival) return;
  const job = await loadJob(tx.db, rival.jobId);
  const place = `${placeOf(job)}, for “${findTask(job, rival.taskId).title}”`;
  throw errors.alreadyPaired(`This device is being paired in ${place}. Wait for that to end.`, false);
}

/** Hands the whole setup code to the platform. It is never stored or logged. */
export async function sendAttempt(
  context: Context,
  platform: Platform,
  opened: Attempt,
  request: NonNullable<Opened['request']>,
): Promise<void> {
  const { id, jobId, deviceCategory } = opened;
  const attempt = await orFault(
    bindToUnit(context, platform, jobId, (tx, unit, unitLabel) =>
      tx.db
        .updateTable('pairings')
        .set({ ...unit, unitLabel })
        .where((eb) => eb.and({ id, state: 'pending' }))
        .returningAll()
        .executeTakeFirst(),
    ),
  );
  if (attempt instanceof PlatformError)
    return changeIfSame(context, opened, failure(opened, attempt.message));
  if (!attempt) return;

  const askedAt = new Date(context.now()).toISOString();
  const answer = await orFault(platform.startPairing(id, { ...unitIn(attempt), ...request, deviceCategory }));
  if (!(answer instanceof PlatformError)) return recordAnswer(context, attempt, answer, askedAt);
  // After a timeout the platform has probably started, so the attempt stays pending. Any other fault fails it,
  // though it stays awaited if the platform may have started after all.
  if (answer.fault === 'timeout') return;
  const awaited = answer.hadNoEffect ? 0 : 1;
  await changeIfSame(context, attempt, { ...failure(attempt, safeWords(attempt, answer.message)), awaited });
}
