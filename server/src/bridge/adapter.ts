import { unitName } from '@smart-home/domain/rules/wording';
import type { Adapter } from '../platform/calls';
import {
  type DeviceInUnit,
  type PairingAnswer,
  type PairingRequest,
  type RemovalAnswer,
} from '../platform/platform';
import { unitIdsOf } from '../platform/unitIds';
import type { Bridge } from './context';
import { recordMoveIn, withdrawMoveIn } from './moveIns';
import { readTarget, type Target } from './readTarget';
import { type Answer, asColumns, failed, pending, STOPPED } from './requests';
import { change, find, findAll, placeOf, type Request, type Store } from './store';

// The protocol's calls. They only store what is asked and read how it stands, so no hub can delay a reply.

const CONTACTING = pending('Wait: contacting the hub');

/** A request for the hub to carry out, or else the answer that ends it here. */
type Plan = (Pick<Request, 'unitId' | 'hubId' | 'deviceId'> & Partial<Request>) | { ends: Answer };

/** Only the first use of a key makes a request. */
async function open(
  bridge: Bridge,
  kind: Request['kind'],
  key: string,
  plan: (db: Store) => Promise<Plan>,
): Promise<Answer> {
  return bridge.db.transaction().execute(async (db) => {
    const earlier = await find(db, 'requests', { kind, key });
    if (earlier) return answerOf(db, earlier);
    const planned = await plan(db);
    const base = { kind, key, startedAt: bridge.now() };
    if ('ends' in planned) {
      await db
        .insertInto('requests')
        .values({ ...base, unitId: '', hubId: '', deviceId: '', ...asColumns(planned.ends) })
        .execute();
      return planned.ends;
    }
    const overtaken = await change(
      db,
      'requests',
      { deviceId: planned.deviceId, open: 1, stop: null },
      { stop: 'replaced' },
    );
    await db
      .insertInto('requests')
      .values({ ...base, ...planned, ...asColumns(CONTACTING) })
      .execute();
    for (const { hubId } of [...overtaken, planned]) bridge.radio.wake(hubId);
    return CONTACTING;
  });
}

async function answerOf(db: Store, { answer, unitId, deviceId }: Request): Promise<Answer> {
  const stored = JSON.parse(answer) as Answer;
  const left = stored.state === 'paired' && (await find(db, 'devices', { id: deviceId }))?.unitId !== unitId;
  return left ? { ...stored, left } : stored;
}

async function planPairing(
  db: Store,
  { propertyId, unitId, deviceCategory, move }: PairingRequest,
  target: Target,
): Promise<Plan> {
  await db.insertInto('units').orIgnore().values({ id: unitId, propertyId }).execute();
  const { deviceId, label, security = null } = target;
  const device = await find(db, 'devices', { id: deviceId });
  if (device && device.unitId !== unitId && !move) {
    const elsewhere = { ...(await placeOf(db, device.unitId)), deviceId };
    return {
      ends: {
        ...failed(
          `This device is paired in ${(await find(db, 'units', { id: device.unitId }))?.name ?? 'another unit'}.`,
        ),
        elsewhere,
      },
    };
  }
  const hub = (await findAll(db, 'devices', { unitId })).findLast(({ id, hubId }) => id === hubId);
  const hubId = label ? hub?.id : deviceId;
  if (!hubId) return { ends: failed('This unit has no hub yet. Pair its hub first, then this device.') };
  return { unitId, hubId, deviceId, category: deviceCategory, security };
}

async function planRemoval(db: Store, { unitId, deviceId }: DeviceInUnit): Promise<Plan> {
  const device = await find(db, 'devices', { id: deviceId });
  return device?.unitId === unitId
    ? { unitId, deviceId, hubId: device.hubId }
    : { ends: { state: 'removed' } };
}

export function adapterOf(bridge: Bridge): Adapter {
  const { db } = bridge;
  return {
    async resolveUnit(address) {
      const unit = unitIdsOf(address);
      const name = `${unitName(address.unitLabel)} at ${address.property.name}`;
      await db.replaceInto('units').values({ id: unit.unitId, propertyId: unit.propertyId, name }).execute();
      return unit;
    },
    async startPairing(key, request) {
      const target = await readTarget(bridge, request);
      return open(bridge, 'pairing', key, async (tx) => {
        if ('state' in target) return { ends: target };
        const plan = await planPairing(tx, request, target);
        if (target.label && !('ends' in plan)) bridge.labels.set(key, target.label);
        return plan;
      }) as Promise<PairingAnswer>;
    },
    async readPairing(key) {
      const request = await find(db, 'requests', { kind: 'pairing', key });
      return request ? (answerOf(db, request) as Promise<PairingAnswer>) : null;
    },
    async cancelPairing(key) {
      const answer = await open(bridge, 'pairing', key, async () => ({ ends: failed(STOPPED.cancelled) }));
      const stopped = await change(db, 'requests', { kind: 'pairing', key, open: 1 }, { stop: 'cancelled' });
      for (const { hubId } of stopped) bridge.radio.wake(hubId);
      return answer as PairingAnswer;
    },
    removeDevice: (key, device) =>
      open(bridge, 'removal', key, (tx) => planRemoval(tx, device)) as Promise<RemovalAnswer>,
    moveIn: (key, request) => recordMoveIn(bridge, key, { ...request, revision: 0 }),
    correctMoveIn: (key, correction) => recordMoveIn(bridge, key, correction),
    withdrawMoveIn: (key) => withdrawMoveIn(bridge, key),
  };
}
