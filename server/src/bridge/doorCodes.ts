import { todayIn } from '@smart-home/domain/rules/dates';
import { deliver } from '../mail/send';
import type { Bridge } from './context';
import { connectHub, HubError } from './hub';
import { doorCode, setLockCode } from './lockCode';
import { liveNode, readNetwork } from './network';
import { change, find, findAll, type Device, type MoveIn } from './store';

const CALENDAR_MS = 60_000;
const FIRST_RETRY_MS = 5_000;
const LAST_RETRY_MS = 10 * 60_000;

/** Makes a unit's locks hold its current resident's code, and no other of ours, and then emails it. */
export async function visitUnit(bridge: Bridge, unitId: string, signal: AbortSignal): Promise<number> {
  const { retryMs } = bridge;
  const { current, isWaiting } = await turnCalendar(bridge, unitId);
  const unit = (await find(bridge.db, 'units', { id: unitId }))?.name;
  const locks = await findAll(bridge.db, 'devices', { unitId, takesCodes: 1 });
  const faults = current && locks.length === 0 ? ['The unit has no lock'] : [];
  let holding = 0;
  for (const lock of locks) {
    if (await find(bridge.db, 'requests', { open: 1, kind: 'removal', deviceId: lock.id })) continue;
    const fault = await keepLock(bridge, lock, current?.seed, signal);
    if (fault) faults.push(`${lock.name} ${lock.id}: ${fault}`);
    else holding += 1;
  }
  // One dead lock must not keep a resident from the doors that work.
  if (
    current?.email &&
    holding > 0 &&
    !(await emailCode(bridge, current, unit ?? 'your home', faults.length > 0))
  ) {
    faults.push('The code could not be emailed');
  }

  const calendarMs = isWaiting ? CALENDAR_MS : Infinity;
  if (faults.length === 0 || signal.aborted) {
    retryMs.delete(unitId);
    return calendarMs;
  }
  const problem = current
    ? 'A resident’s door code is due, and not in place'
    : 'An old door code is not cleared';
  bridge.log.error({ unit: unit ?? unitId, moveInDate: current?.moveInDate, faults }, problem);
  const restMs = retryMs.get(unitId) ?? FIRST_RETRY_MS;
  retryMs.set(unitId, Math.min(restMs * 2, LAST_RETRY_MS));
  return Math.min(restMs, calendarMs);
}

/** A move-in whose date has come replaces those before it. */
function turnCalendar(bridge: Bridge, unitId: string): Promise<{ current?: MoveIn; isWaiting: boolean }> {
  return bridge.db.transaction().execute(async (db) => {
    const live = (await findAll(db, 'moveIns', { unitId })).filter(
      ({ state }) => state === 'waiting' || state === 'current',
    );
    const current = live.findLast(
      (moveIn) => moveIn.state === 'current' || moveIn.moveInDate <= todayIn(moveIn, bridge.now()),
    );
    if (current?.state === 'waiting') {
      for (const { id } of live.slice(0, live.indexOf(current)))
        await change(db, 'moveIns', { id }, { state: 'replaced', email: null });
      await change(db, 'moveIns', { id: current.id }, { state: 'current' });
    }
    return { current, isWaiting: live.at(-1) !== current };
  });
}

async function keepLock(
  bridge: Bridge,
  lock: Device,
  seed: string | undefined,
  signal: AbortSignal,
): Promise<string | undefined> {
  const codes = await findAll(bridge.db, 'codes', { deviceId: lock.id });
  if (codes.length === (seed ? 1 : 0) && codes.every((code) => code.seed === seed && code.confirmed))
    return undefined;
  try {
    const hub = await connectHub(await bridge.hubs.addressOf(lock.hubId), signal);
    try {
      // The lock is found by its DSK, so a wrong address cannot put the code in another unit's door.
      const node = await liveNode(hub, await readNetwork(hub), lock.id);
      return node ? await setLockCode(bridge, hub, node, seed) : 'The lock cannot be reached';
    } finally {
      hub.close();
    }
  } catch (error) {
    if (error instanceof HubError) return error.message;
    throw error;
  }
}

async function emailCode(
  bridge: Bridge,
  { id, seed }: MoveIn,
  unit: string,
  incomplete: boolean,
): Promise<boolean> {
  const unchanged = { id, seed, state: 'current' } as const;
  // It may have been corrected or withdrawn while the locks were written.
  const moveIn = await find(bridge.db, 'moveIns', unchanged);
  if (!moveIn?.email) return true;
  const text = [
    `Welcome home. Your door code for ${unit} is:`,
    doorCode(bridge, seed),
    incomplete
      ? 'One of your locks does not have it yet. Tell your property manager if it stays that way.'
      : 'It works from now on.',
    'It replaces any code that you were sent before. Keep it to yourself.',
  ].join('\n\n');
  const message = { to: moveIn.email, subject: `Your door code for ${unit}`, text };
  if ((await deliver(bridge, message)) === 'failed') return false;
  await change(bridge.db, 'moveIns', unchanged, { email: null });
  return true;
}
