import { isTimeZone } from '@smart-home/domain/rules/dates';
import type { MoveInAnswer, MoveInCorrection } from '../platform/platform';
import { randomToken } from '../runtime/secret';
import type { Bridge } from './context';
import { failed } from './requests';
import { change, find, type MoveIn, type Store } from './store';

const DONE = { state: 'done' } as const;

async function refusalOf(
  db: Store,
  { unitId, email, timeZone }: MoveInCorrection,
  earlier?: MoveIn,
): Promise<string | null> {
  if (earlier?.state === 'replaced') return 'A later move-in has replaced this one.';
  if (earlier?.unitId && earlier.unitId !== unitId)
    return 'A move-in cannot change its unit. Withdraw it instead.';
  if (!email) return 'The door code is sent by email. Add the resident’s email address.';
  if (timeZone !== undefined && !isTimeZone(timeZone))
    return 'The bridge does not know the organization’s time zone. Tell an admin.';
  const lock = await find(db, 'devices', { unitId, takesCodes: 1 });
  return lock ? null : 'This unit has no paired lock with a keypad, so there is nowhere to put a door code.';
}

/** Takes a move-in, which is revision 0, or a correction. The locks follow in their own time. */
export async function recordMoveIn(
  bridge: Bridge,
  key: string,
  details: MoveInCorrection,
): Promise<MoveInAnswer> {
  const {
    revision,
    unitId,
    email,
    moveInDate,
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  } = details;
  const refusal = await bridge.db.transaction().execute(async (db) => {
    const earlier = await find(db, 'moveIns', { key });
    if (earlier?.state === 'withdrawn') return 'This move-in was withdrawn.';
    if (earlier && revision <= earlier.revision) {
      return revision === earlier.revision || earlier.state === 'refused' ? earlier.refusal : null;
    }
    const refusal = await refusalOf(db, details, earlier);
    if (refusal) {
      await db
        .insertInto('moveIns')
        .values({ key, revision, refusal, state: 'refused' })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ revision, refusal }))
        .execute();
      return refusal;
    }
    // A correction keeps its place among the unit's move-ins. A new one takes the place of any still to come.
    const id = earlier?.state === 'refused' ? undefined : earlier?.id;
    if (!id) await change(db, 'moveIns', { unitId, state: 'waiting' }, { state: 'replaced', email: null });
    await db
      .replaceInto('moveIns')
      .values({
        id,
        key,
        revision,
        state: 'waiting',
        unitId,
        email,
        moveInDate,
        timeZone,
        seed: randomToken(),
      })
      .execute();
    return null;
  });
  if (refusal) return failed(refusal);
  bridge.doorCodes.wake(unitId);
  return DONE;
}

export async function withdrawMoveIn(bridge: Bridge, key: string): Promise<MoveInAnswer> {
  const { unitId } = await bridge.db
    .insertInto('moveIns')
    .values({ key, state: 'withdrawn' })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ state: 'withdrawn', email: null }))
    .returning('unitId')
    .executeTakeFirstOrThrow();
  if (unitId) bridge.doorCodes.wake(unitId);
  return DONE;
}
