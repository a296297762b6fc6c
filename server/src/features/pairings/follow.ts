import { NO_RESPONSE, PAIRING_POLL_MS, PAIRING_TIMEOUT_MS } from '@smart-home/domain/rules/pairing';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { PLATFORM_TIMEOUT_MS } from '../../platform/client';
import { orFault, type PairingAnswer, type Platform, PlatformError } from '../../platform/platform';
import { findPlatform, offers } from '../integration/link';
import { restAfter, watchPending } from '../integration/watch';
import { CANCELLED } from '../jobs/taskPairings';
import { type Attempt, changeIfSame, failure, findAttempt } from './attempts';
import { explainWait, recordAnswer } from './settle';

/** A battery device can take hours to announce itself. */
export const LATE_JOIN_MS = 4 * 3_600_000;
/** Until then, the request that starts a pairing may still be on its way, perhaps from another process. */
const ARRIVAL_MS = 3 * PLATFORM_TIMEOUT_MS;
const NEVER_ARRIVED = 'The platform did not receive the request. Try again.';
const UNSTOPPABLE = `${CANCELLED} This platform cannot stop one, so if the device still joins, it is listed on the job to be removed.`;

const ageOf = (context: Context, attempt: Attempt): number => context.now() - Date.parse(attempt.requestedAt);
const awaited = ({ db }: Context) => db.selectFrom('pairings').where('awaited', '=', sql.lit(1));

/** Asks the platform about a task's unsettled attempts, and about any others for the same device. */
export async function askPlatform(
  context: Context,
  { orgId, taskId, deviceKey }: Pick<Attempt, 'orgId' | 'taskId' | 'deviceKey'>,
): Promise<void> {
  const attempts = await awaited(context)
    .selectAll()
    .where('orgId', '=', orgId)
    .where((eb) => eb.or({ taskId, ...(deviceKey && { deviceKey }) }))
    .execute();
  await Promise.all(attempts.map((attempt) => askAbout(context, attempt)));
}

/** Says whether the platform answered. */
async function askAbout(context: Context, attempt: Attempt): Promise<boolean> {
  const platform = await findPlatform(context, attempt.orgId);
  if (!platform) return false;
  const age = ageOf(context, attempt);
  const askedAt = new Date(context.now()).toISOString();
  const answer = await orFault(readOrStop(context, platform, attempt));
  if (answer instanceof PlatformError) {
    // The device may be joining all the same, so a failed read only explains the wait.
    await explainWait(context, attempt, answer.whileRetrying);
    return false;
  }
  if (answer) await recordAnswer(context, attempt, answer, askedAt);
  if (answer ? answer.state === 'pending' && age >= LATE_JOIN_MS : age > ARRIVAL_MS) {
    const words = attempt.state === 'failed' ? attempt.message : null;
    await changeIfSame(context, attempt, failure(attempt, words ?? (answer ? NO_RESPONSE : NEVER_ARRIVED)));
  }
  return true;
}

async function readOrStop(
  context: Context,
  platform: Platform,
  attempt: Attempt,
): Promise<PairingAnswer | null> {
  const isOver = attempt.cause !== null || ageOf(context, attempt) >= LATE_JOIN_MS;
  if (isOver && (await offers(platform, 'cancel'))) return platform.cancelPairing(attempt.id);
  if (attempt.message === CANCELLED) await changeIfSame(context, attempt, { message: UNSTOPPABLE });
  return platform.readPairing(attempt.id);
}

/** The attempt stays awaited, so a device that joins later still finishes its task. */
export async function enforceDeadline(context: Context, attempt: Attempt): Promise<void> {
  if (attempt.state === 'pending' && ageOf(context, attempt) >= PAIRING_TIMEOUT_MS) {
    await changeIfSame(context, attempt, { state: 'failed', message: NO_RESPONSE });
  }
}

export function watchPairings(context: Context): void {
  watchPending(context, {
    name: 'Following pairings',
    pending: () => awaited(context).select(['id', 'cause as stage']).execute(),
    async follow(id) {
      const attempt = await findAttempt(context.db, id);
      if (!attempt?.awaited) return 0;
      const answered = await askAbout(context, attempt);
      await enforceDeadline(context, attempt);
      if (attempt.state === 'pending') return answered ? 0 : PAIRING_POLL_MS;
      return restAfter(ageOf(context, attempt), PAIRING_POLL_MS);
    },
  });
}
