import { assertCanWork, findTask, startJob } from '@smart-home/domain/rules/jobs';
import type { Member } from '@smart-home/domain/schemas/account';
import type { PairingInput } from '@smart-home/domain/schemas/pairing';
import type { Context } from '../../context';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { platformUnit } from '../integration/units';
import { lockJob, lockJobFor } from '../jobs/access';
import type { Label } from '../../labels/label';
import { deviceKey } from '../../labels/readLabel';
import { orFault, type Platform, PlatformError } from '../../platform/platform';
import { announce, type Attempt, changeTaskAttempts, latestAttempt } from './attempts';
import { claimDevice, lockDevices } from './claims';
import { changePending, recordAnswer, safeWords } from './settle';

/** A masked code names no device, so two of a kind count as the same until the platform says otherwise. */
export function isSameDevice(attempt: Attempt, label: Label): boolean {
  return label.unique ? attempt.deviceKey === deviceKey(label) : attempt.serial === label.serial;
}

export interface Scan extends Omit<PairingInput, 'serial'> {
  jobId: string;
  label: Label;
}

/** Stores a new attempt under `newId`, or finds the one that this scan repeats, and gives its id. */
export async function openAttempt(tx: Tx, caller: Member, newId: string, scan: Scan): Promise<string> {
  const { jobId, taskId, label, deviceCategory } = scan;
  await lockDevices(tx, caller.orgId);
  const found = await lockJobFor(tx, caller, jobId);
  const task = findTask(found, taskId);
  const latest = await latestAttempt(tx.db, taskId);
  const repeats = latest !== undefined && isSameDevice(latest, label);
  if (repeats && (latest.state === 'pending' || (latest.state === 'paired' && task.status === 'done'))) {
    return latest.id;
  }
  assertCanWork(found, task);
  if (latest?.state === 'pending')
    throw errors.wrongState('Another device is being paired for this task. Wait for it.');
  if (label.doubt && !scan.confirmed) throw errors.doubtfulLabel(label.doubt, label.maySerial);

  const attempt: Attempt = {
    id: newId,
    orgId: caller.orgId,
    jobId,
    taskId,
    attempt: (latest?.attempt ?? 0) + 1,
    serial: label.serial,
    deviceKey: deviceKey(label),
    deviceCategory,
    hasSecret: label.hasSecret ? 1 : 0,
    moved: scan.moved ? 1 : 0,
    state: 'pending',
    awaited: 1,
    holdsDevice: 0,
    platformDeviceId: null,
    deviceName: null,
    message: null,
    requestedBy: caller.id,
    requestedAt: tx.now,
  };
  const conflict = attempt.deviceKey && (await claimDevice(tx, attempt, { deviceKey: attempt.deviceKey }));
  if (conflict) throw errors.alreadyPaired(conflict.message, conflict.movable);

  // The installer has turned to another device, so the earlier one is no longer adopted.
  if (!repeats) await changeTaskAttempts(tx, taskId, { awaited: 0 });
  await tx.db.insertInto('pairings').values(attempt).execute();
  const job = await lockJob(tx, jobId);
  await announce(tx, attempt, job, startJob(job));
  return newId;
}

/** Hands the whole setup code to the platform. It is never stored or logged. */
export async function sendAttempt(
  context: Context,
  platform: Platform,
  attempt: Attempt,
  code: string,
): Promise<void> {
  const { id, jobId, deviceCategory } = attempt;
  const unit = await orFault(platformUnit(context, platform, jobId));
  if (unit instanceof PlatformError) {
    return changePending(context, attempt, { state: 'failed', message: unit.message, awaited: 0 });
  }
  const answer = await orFault(platform.startPairing(id, { ...unit, code, deviceCategory }));
  if (!(answer instanceof PlatformError)) return recordAnswer(context, attempt, answer);
  // After a timeout the platform has probably started, so the attempt stays pending. Any other fault fails it,
  // and Retry first asks the platform whether it started after all.
  if (answer.fault === 'timeout') return;
  await changePending(context, attempt, { state: 'failed', message: safeWords(attempt, answer.message) });
}
