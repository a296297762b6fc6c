import { NOT_LINKED } from '@smart-home/domain/rules/pairing';
import type { Resident } from '@smart-home/domain/schemas/moveIn';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromJson } from '../../db/rows';
import type { UnitColumns } from '../../db/tables/platform';
import { type Tx, write } from '../../db/write';
import {
  type MoveInAnswer,
  type MoveInRequest,
  orFault,
  type Platform,
  PlatformError,
} from '../../platform/platform';
import { findPlatform, offers } from '../integration/link';
import { bindToUnit, isSameUnit, unitIn } from '../integration/units';
import { restAfter, watchPending } from '../integration/watch';
import { lockJob } from '../jobs/access';
import { withoutChange } from './change';
import {
  type Held,
  isWaiting,
  readMoveIn,
  recordCorrected,
  recordDone,
  recordWithdrawn,
  saveMoveIn,
  type StoredMoveIn,
} from './record';

export const RESEND_MS = 10_000;

/** As the index `move_ins_waiting` has it. */
export const IS_WAITING = sql<boolean>`(state = 'pending' or change is not null)`;

const BY_HAND =
  'This platform cannot change a move-in for the app. A manager does it there by hand, then says so here.';
const OTHER_UNIT = 'This job’s devices are in another unit on the platform. Have them paired again first.';

/** No answer yet, and why. */
type Outcome = MoveInAnswer | { state: 'waiting'; message: string };

/** Sends a move-in, or the change that waits on it. Safe to repeat, from any process: its id is its key. */
export async function sendMoveIn(context: Context, id: string): Promise<void> {
  const asked = await readMoveIn(context.db, id);
  const outcome = isWaiting(asked) && (await askPlatform(context, asked));
  if (!outcome || (outcome.state === 'waiting' && outcome.message === asked.message)) return;
  await write(context, async (tx) => {
    const job = await lockJob(tx, asked.jobId);
    const moveIn = await readMoveIn(tx.db, id);
    // An answer counts only for what was asked, and only the first one.
    const stands = isWaiting(moveIn) && moveIn.change === asked.change && moveIn.revision === asked.revision;
    if (stands) await recordOutcome({ tx, job, moveIn }, outcome);
  });
}

function recordOutcome(held: Held, outcome: Outcome): Promise<void> {
  const { moveIn } = held;
  const { change } = moveIn;
  if (outcome.state === 'waiting') return saveMoveIn(held, { message: outcome.message });
  if (outcome.state === 'failed') {
    const refused = { message: `The platform refused the ${change ?? 'move-in'}`, refusal: outcome.message };
    return saveMoveIn(held, { ...(change ? withoutChange(moveIn) : { state: 'failed' }), ...refused });
  }
  const by = moveIn.changedBy ?? moveIn.requestedBy;
  const correction = fromJson<Resident>(moveIn.correction);
  if (change === 'withdrawal') return recordWithdrawn(held, by);
  return correction ? recordCorrected(held, correction, by) : recordDone(held);
}

/** Undefined when the move-in ended or changed before it could be sent. */
async function askPlatform(context: Context, moveIn: StoredMoveIn): Promise<Outcome | undefined> {
  const job = context.db.selectFrom('jobs').select('orgId').where('id', '=', moveIn.jobId);
  const platform = await findPlatform(context, (await job.executeTakeFirstOrThrow()).orgId);
  if (!platform) return { state: 'waiting', message: NOT_LINKED };
  const answer = await orFault(
    moveIn.change ? sendChange(platform, moveIn) : sendResident(context, platform, moveIn),
  );
  if (!(answer instanceof PlatformError)) return answer;
  // Any other fault, even a 401, leaves it waiting, because an earlier send may have got through.
  return answer.fault === 'refused'
    ? { state: 'failed', message: answer.message }
    : { state: 'waiting', message: answer.whileRetrying };
}

async function sendChange(platform: Platform, moveIn: StoredMoveIn): Promise<Outcome> {
  if (!(await offers(platform, 'change-move-in'))) return { state: 'waiting', message: BY_HAND };
  const { id, change, correction, revision } = moveIn;
  if (change === 'withdrawal') return platform.withdrawMoveIn(id);
  return platform.correctMoveIn(id, {
    ...requestFor({ ...moveIn, ...fromJson<Resident>(correction) }),
    revision,
  });
}

async function sendResident(
  context: Context,
  platform: Platform,
  found: StoredMoveIn,
): Promise<Outcome | undefined> {
  const moveIn = await (found.platformUnitId
    ? write(context, (tx) => lockJob(tx, found.jobId).then(() => countSend(tx, found, found)))
    : bindToUnit(context, platform, found.jobId, (tx, unit) => countSend(tx, found, unit)));
  if (!moveIn) return undefined;
  return platform.moveIn(moveIn.id, requestFor(moveIn)).catch(async (error: unknown) => {
    if (error instanceof PlatformError && error.fault === 'unreachable') {
      await context.db
        .updateTable('moveIns')
        .set((eb) => ({ sends: eb('sends', '-', 1) }))
        .where('id', '=', moveIn.id)
        .execute();
    }
    throw error;
  });
}

/** A send is counted before it is made, so that a crash cannot leave one that arrived looking unsent. */
async function countSend(tx: Tx, found: StoredMoveIn, unit: UnitColumns): Promise<StoredMoveIn | undefined> {
  const { id, jobId, sends } = found;
  const devices = tx.db
    .selectFrom('devices')
    .selectAll()
    .where((eb) => eb.and({ jobId, state: 'serving' }));
  // 0.1.0 let a job be relabelled after its devices were paired.
  if (sends === 0 && !(await devices.execute()).every((device) => isSameUnit(device, unit))) {
    throw new PlatformError('refused', OTHER_UNIT);
  }
  const { platformPropertyId, platformUnitId } = unit;
  return tx.db
    .updateTable('moveIns')
    .set((eb) => ({ platformPropertyId, platformUnitId, sends: eb('sends', '+', 1) }))
    .where((eb) => eb.and({ id, state: 'pending', change: null }))
    .returningAll()
    .executeTakeFirst();
}

function requestFor(moveIn: StoredMoveIn): MoveInRequest {
  const { firstName, lastName, email, phone, moveInDate, timeZone } = moveIn;
  return { ...unitIn(moveIn), firstName, lastName, email, phone, moveInDate, ...(timeZone && { timeZone }) };
}

export function watchMoveIns(context: Context): void {
  watchPending(context, {
    name: 'Resending move-ins',
    pending: () =>
      context.db.selectFrom('moveIns').select(['id', 'changedAt as stage']).where(IS_WAITING).execute(),
    async follow(id) {
      const { changedAt, requestedAt } = await readMoveIn(context.db, id);
      const waited = context.now() - Date.parse(changedAt ?? requestedAt);
      // The request that made it sends it first.
      if (waited < RESEND_MS) return RESEND_MS - waited;
      await sendMoveIn(context, id);
      return restAfter(waited, RESEND_MS);
    },
  });
}
