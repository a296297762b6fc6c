import type { PairingAnswer, RemovalAnswer } from '../platform/platform';
import type { Bridge } from './context';
import { asColumns, changeRequest, failed, openRequests, STOPPED } from './requests';
import { drop, find, findAll, placeOf, type Request, type Store } from './store';

async function isInUse(db: Store, { id, hubId }: Request): Promise<boolean> {
  const devices = await findAll(db, 'devices', { hubId });
  const requests = await openRequests(db, hubId);
  return (
    devices.length > 1 ||
    requests.some((other) => other.id !== id && other.kind === 'pairing' && other.deviceId !== hubId)
  );
}

/** Pairing a hub binds it to the unit. The unit's later pairings go to the hub that was bound last. */
export function bindHub(bridge: Bridge, request: Request, homeId: number): Promise<PairingAnswer> {
  const { key, hubId, unitId } = request;
  return bridge.db.transaction().execute(async (db) => {
    const stop = (await find(db, 'requests', { kind: 'pairing', key }))?.stop;
    if (stop) return failed(STOPPED[stop]);
    const twin = (await findAll(db, 'devices', { homeId })).some(({ id }) => id !== hubId);
    if (twin)
      return failed('This hub’s address leads to another hub. Ask an admin to check the bridge’s list.');
    const earlier = await find(db, 'devices', { id: hubId });
    const movedFrom = earlier && earlier.unitId !== unitId ? await placeOf(db, earlier.unitId) : undefined;
    if (movedFrom && (await isInUse(db, request))) {
      return failed('This hub still serves devices in another unit. Have them removed there first.');
    }
    const hub = {
      id: hubId,
      unitId,
      hubId,
      homeId,
      name: 'Z-Wave hub',
      paired: 1,
      takesCodes: 0,
    };
    await db.replaceInto('devices').values(hub).execute();
    const answer = { state: 'paired', deviceId: hubId, deviceName: hub.name, movedFrom } as const;
    await changeRequest(db, request, asColumns(answer));
    return answer;
  });
}

export function releaseHub(bridge: Bridge, request: Request): Promise<RemovalAnswer> {
  return bridge.db.transaction().execute(async (db) => {
    if (await isInUse(db, request)) return failed('This hub still serves other devices. Remove them first.');
    await drop(db, 'devices', { id: request.hubId, hubId: request.hubId });
    return { state: 'removed' };
  });
}
