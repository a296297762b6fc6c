import { NO_RESPONSE, PAIRING_POLL_MS, PAIRING_TIMEOUT_MS } from '@smart-home/domain/rules/pairing';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { findPlatform } from '../integration/link';
import { watchPending } from '../integration/watch';
import { PLATFORM_TIMEOUT_MS } from '../../platform/client';
import { orFault, PlatformError } from '../../platform/platform';
import { type Attempt, findAttempt } from './attempts';
import { changePending, recordAnswer, safeWords } from './settle';

const MOST_AWAITED = 3;
/** Until then, the request that starts a pairing may still be on its way, perhaps from another process. */
const ARRIVAL_MS = 3 * PLATFORM_TIMEOUT_MS;
const NEVER_ARRIVED = 'The platform did not receive the request. Try again.';

const ageOf = (context: Context, attempt: Attempt): number => context.now() - Date.parse(attempt.requestedAt);

/** Asks the platform about a task's attempts that it has not settled, those that timed out included. */
export async function askPlatform(context: Context, { orgId, taskId }: Attempt): Promise<void> {
  const awaited = await context.db
    .selectFrom('pairings')
    .selectAll()
    .where((eb) => eb.and({ taskId, awaited: 1 }))
    .orderBy('attempt', 'desc')
    .limit(MOST_AWAITED)
    .execute();
  const platform = awaited.length > 0 && (await findPlatform(context, orgId));
  if (!platform) return;

  await Promise.all(
    awaited.map(async (attempt) => {
      const age = ageOf(context, attempt);
      const answer = await orFault(platform.readPairing(attempt.id));
      if (answer && !(answer instanceof PlatformError)) return recordAnswer(context, attempt, answer);
      if (attempt.state !== 'pending' || age >= PAIRING_TIMEOUT_MS) return;
      if (answer) {
        // The device may be joining all the same, so a failed read only explains the wait.
        const message = safeWords(attempt, answer.whileRetrying);
        if (message !== attempt.message) await changePending(context, attempt, { message });
      } else if (age > ARRIVAL_MS) {
        await changePending(context, attempt, { state: 'failed', message: NEVER_ARRIVED });
      }
    }),
  );
}

/** The attempt stays awaited, so a device that joins later is adopted at Retry. */
export async function enforceDeadline(context: Context, attempt: Attempt): Promise<void> {
  if (attempt.state === 'pending' && ageOf(context, attempt) >= PAIRING_TIMEOUT_MS) {
    await changePending(context, attempt, { state: 'failed', message: NO_RESPONSE });
  }
}

export function watchPairings(context: Context): void {
  const { db } = context;
  watchPending(context, {
    name: 'Following pairings',
    pending: () => db.selectFrom('pairings').select('id').where('state', '=', sql.lit('pending')).execute(),
    async follow(id) {
      const attempt = await findAttempt(db, id);
      if (attempt?.state !== 'pending') return 0;
      await askPlatform(context, attempt);
      await enforceDeadline(context, attempt);
      // A message on a pending attempt means that the platform is struggling.
      return attempt.message === null ? 0 : PAIRING_POLL_MS;
    },
  });
}
