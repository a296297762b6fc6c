import { withHistory } from '@smart-home/domain/rules/history';
import { canWork, taskIn } from '@smart-home/domain/rules/jobs';
import { completePairing } from '@smart-home/domain/rules/pairing';
import { isOtherUnit } from '@smart-home/domain/rules/relabelling';
import { unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Tx } from '../../db/write';
import type { PlatformDevice } from '../../platform/platform';
import { isSameUnit } from '../integration/units';
import { lockJob } from '../jobs/access';
import { readActor } from '../organizations/queries';
import { type Attempt, changeAttempt, failure, latestAttempt, safeWords } from './attempts';
import { changeDevice, type Device, locateDevice, recordDeparture } from './devices';

/** The platform's word that a device came into an attempt's unit. */
export interface Join extends PlatformDevice {
  /** When the platform was asked. */
  askedAt: string;
  /** Why it cannot be used. */
  fault?: string;
  fromOtherUnit?: boolean;
}

export const LEFT_SINCE = 'The device joined, but has since been moved or removed.';

/** Makes the record follow a join. It finishes the task if it can, and otherwise lists the device as a stray. */
export async function recordJoin(tx: Tx, found: JobDetail, attempt: Attempt, join: Join): Promise<void> {
  const platformDeviceId = join.deviceId;
  // A platform may give a device a new id each time that it joins.
  const deviceKey = (!join.fault && attempt.deviceKey) || undefined;
  const { device, conflict } = await locateDevice(tx, attempt, { platformDeviceId, deviceKey });
  const isRemoved = device?.state === 'removed';
  // A removal may have undone this join, so the platform is asked again once that has ended.
  if (device?.state === 'removing' || (isRemoved && device.since >= join.askedAt)) return;
  const wasHere = device !== undefined && !isRemoved && isSameUnit(device, attempt);
  const isOlder = device !== undefined && device.pairedAt > attempt.requestedAt;
  if (isOlder && !wasHere) return changeAttempt(tx, attempt, failure(attempt, LEFT_SINCE), found);
  const pairedAt = isOlder ? device.pairedAt : attempt.requestedAt;

  const task = taskIn(found, attempt.taskId);
  const isWanted = !attempt.cause && task !== undefined && canWork(found, task);
  const refusal = conflict && !(attempt.moved && conflict.movable) ? conflict : undefined;
  const serves = isWanted && !refusal && !join.fault;

  if (device && wasHere && !serves) await changeDevice(tx, device, { pairedAt, platformDeviceId });
  else if (device) await recordDeparture(tx, device, attempt, found, !refusal);
  // The device may have left another task of this very job.
  const job = await lockJob(tx, attempt.jobId);
  if (serves) return finishTask(tx, job, attempt, join, { pairedAt, isKnown: Boolean(device) && !isRemoved });

  if (!wasHere)
    await addDevice(tx, attempt, join, { state: 'stray', pairedAt, reason: whyStray(job, attempt, join) });
  const words = refusal
    ? `${refusal.message}${wasHere ? '' : TAKEN}`
    : (join.fault ?? 'The task is no longer open.');
  // A failed attempt has a device id only when confirming a move would pair it.
  const offer = refusal?.movable ? { platformDeviceId } : {};
  await changeAttempt(tx, attempt, { ...failure(attempt, words), ...offer }, job);
}

const TAKEN = ' The platform has taken it from there all the same, and managers are told.';

function whyStray(job: JobDetail, { serial, cause, unitLabel }: Attempt, { fault }: Join): string {
  if (unitLabel && isOtherUnit(job, unitLabel))
    return `${serial} joined ${unitName(unitLabel)}, this job’s old label.`;
  if (fault) return `It joined while ${serial} was being paired, and cannot be used.`;
  return cause ? `${serial} joined after its pairing had ended.` : `${serial} was taken from another unit.`;
}

async function finishTask(
  tx: Tx,
  job: JobDetail,
  answered: Attempt,
  join: Join,
  { pairedAt, isKnown }: { pairedAt: string; isKnown: boolean },
): Promise<void> {
  const { jobId, taskId, deviceKey } = answered;
  // A Retry that is waiting for the same device ends with this answer.
  const latest = await latestAttempt(tx.db, taskId);
  const attempt =
    latest?.state === 'pending' && deviceKey && latest.deviceKey === deviceKey ? latest : answered;
  await tx.db.updateTable('pairings').set({ awaited: 0 }).where('id', '=', answered.id).execute();

  await tx.db
    .updateTable('devices')
    .set({ state: 'stray', since: tx.now, reason: `${attempt.serial} took its place.` })
    .where((eb) => eb.and({ jobId, taskId, state: 'serving' }))
    .execute();
  const { platformDeviceId, deviceName } = await addDevice(tx, attempt, join, {
    state: 'serving',
    pairedAt,
    reason: '',
  });

  const actor = await readActor(tx, attempt.requestedBy);
  const done = completePairing(job, taskId, actor);
  const reason = 'The device was moved here from a unit that has no job for it.';
  const after =
    join.fromOtherUnit && !isKnown
      ? withHistory(done, { kind: 'device_moved', title: deviceName, reason }, actor)
      : done;
  const change = { state: 'paired', awaited: 0, message: null, platformDeviceId, deviceName } as const;
  await changeAttempt(tx, attempt, change, job, after);
}

function addDevice(
  tx: Tx,
  attempt: Attempt,
  join: Join,
  standing: Pick<Device, 'state' | 'pairedAt' | 'reason'>,
): Promise<Device> {
  const { id, orgId, jobId, taskId, platformPropertyId, platformUnitId } = attempt;
  return tx.db
    .insertInto('devices')
    .values({
      ...{ id, orgId, jobId, taskId, platformPropertyId, platformUnitId },
      ...standing,
      platformDeviceId: join.deviceId,
      // A device that cannot be used may not be the one that was scanned.
      deviceKey: join.fault ? null : attempt.deviceKey,
      deviceName: safeWords(attempt, join.deviceName) || attempt.serial,
      since: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
