import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connectPlatform, type PlatformLink } from './client';
import type {
  MoveInRequest,
  Paired,
  PairingAnswer,
  Pending,
  PlatformFeature,
  PlatformUnit,
  UnitAddress,
} from './platform';
import { settled } from './settled';

export interface TestDevice {
  category: string;
  code: string;
}

/** Two empty units, and devices to pair in the first, in order. The first device is also moved. */
export interface TestPlan {
  property: Omit<UnitAddress['property'], 'platformId'>;
  unitLabels: [string, string];
  devices: [TestDevice, ...TestDevice[]];
  email: string;
}

export interface Check {
  name: string;
  needs?: PlatformFeature;
  run(): Promise<void>;
}

/** Called while the platform waits for a device, so that someone can press its button. */
export type Assistant = (device: TestDevice, answer: Pending) => unknown;

const PATIENCE_MS = 180_000;
const DONE = { state: 'done' };

function assertPaired(answer: PairingAnswer | null): asserts answer is Paired {
  assert.equal(answer?.state, 'paired', `Expected paired, got ${JSON.stringify(answer)}`);
}

/** The protocol's rules as checks. They run in order, and each builds on those before it. */
export function protocolChecks(link: PlatformLink, plan: TestPlan, assist: Assistant): Check[] {
  const platform = connectPlatform(link);
  const [first] = plan.devices;
  const paired = new Map<TestDevice, { key: string; deviceId: string }>();
  const moveInKey = randomUUID();
  let home: PlatformUnit, other: PlatformUnit;

  const resolve = (unitLabel: string, platformId: string | null) =>
    platform.resolveUnit({ property: { ...plan.property, platformId }, unitLabel });
  const start = (key: string, unit: PlatformUnit, { code, category }: TestDevice, move?: boolean) =>
    platform.startPairing(key, { ...unit, code, deviceCategory: category, move });
  const outcome = (key: string, device: TestDevice) =>
    settled<PairingAnswer>(
      () => platform.readPairing(key),
      PATIENCE_MS,
      (answer) => assist(device, answer),
    );
  const resident = (): MoveInRequest => ({
    ...home,
    firstName: 'Protocol',
    lastName: 'Check',
    email: plan.email,
    phone: null,
    moveInDate: new Date().toISOString().slice(0, 10),
    timeZone: 'UTC',
  });

  function pairingOf(device: TestDevice): { key: string; deviceId: string } {
    const pairing = paired.get(device);
    assert(pairing, `The ${device.category} was not paired`);
    return pairing;
  }

  async function pair(unit: PlatformUnit, device: TestDevice, move?: boolean): Promise<PairingAnswer> {
    const key = randomUUID();
    await start(key, unit, device, move);
    return outcome(key, device);
  }

  async function pairTwiceAtOnce(device: TestDevice): Promise<void> {
    const key = randomUUID();
    await Promise.all([start(key, home, device), start(key, home, device)]);
    const answer = await outcome(key, device);
    assertPaired(answer);
    assert.deepEqual(await start(key, home, device), answer);
    paired.set(device, { key, deviceId: answer.deviceId });
  }

  async function remove(unit: PlatformUnit, device: TestDevice): Promise<void> {
    const [key, { deviceId }] = [randomUUID(), pairingOf(device)];
    const ask = () => platform.removeDevice(key, { ...unit, deviceId });
    assert.deepEqual(await settled(ask, PATIENCE_MS, (answer) => assist(device, answer)), {
      state: 'removed',
    });
    assert.deepEqual(await ask(), { state: 'removed' });
  }

  const check = (name: string, run: Check['run'], needs?: PlatformFeature): Check => ({ name, run, needs });
  return [
    check('A wrong key is refused', () =>
      assert.rejects(connectPlatform({ ...link, apiKey: randomUUID() }).testCredentials(), {
        fault: 'unauthorized',
      }),
    ),
    check('A unit always has the same ids, and another unit has others', async () => {
      home = await resolve(plan.unitLabels[0], null);
      other = await resolve(plan.unitLabels[1], home.propertyId);
      assert.deepEqual(await resolve(plan.unitLabels[0], home.propertyId), home);
      assert.equal(other.propertyId, home.propertyId);
      assert.notEqual(other.unitId, home.unitId);
    }),
    check('An unknown pairing is not found', async () =>
      assert.equal(await platform.readPairing(randomUUID()), null),
    ),
    check(
      'A cancel that overtakes its pairing stops it',
      async () => {
        const key = randomUUID();
        assert.equal((await platform.cancelPairing(key)).state, 'failed');
        assert.equal((await start(key, home, first)).state, 'failed');
      },
      'cancel',
    ),
    check('A pairing that is sent twice at once has one outcome', () => pairTwiceAtOnce(first)),
    check(
      'A cancel that comes too late reports the device',
      async () => assertPaired(await platform.cancelPairing(pairingOf(first).key)),
      'cancel',
    ),
    check(
      'A device in another unit is refused, and the reply says where it is',
      async () => {
        const answer = await pair(other, first);
        assert.deepEqual(answer.state === 'failed' && answer.elsewhere, {
          ...home,
          deviceId: pairingOf(first).deviceId,
        });
      },
      'move',
    ),
    check(
      'A move says where the device came from',
      async () => {
        for (const [from, to] of [
          [home, other],
          [other, home],
        ] as const) {
          const answer = await pair(to, first, true);
          assertPaired(answer);
          assert.deepEqual([answer.deviceId, answer.movedFrom], [pairingOf(first).deviceId, from]);
        }
      },
      'move',
    ),
    check('Each device has an id of its own, and keeps it when it is paired again', async () => {
      for (const device of plan.devices.slice(1)) await pairTwiceAtOnce(device);
      for (const device of plan.devices) {
        const again = await pair(home, device);
        assertPaired(again);
        assert.equal(again.deviceId, pairingOf(device).deviceId);
      }
      assert.equal(new Set([...paired.values()].map(({ deviceId }) => deviceId)).size, plan.devices.length);
    }),
    check('A move-in that is sent twice at once is done', async () => {
      const send = () => platform.moveIn(moveInKey, resident());
      assert.deepEqual([...(await Promise.all([send(), send()])), await send()], [DONE, DONE, DONE]);
    }),
    check(
      'A move-in can be corrected, and stays withdrawn',
      async () => {
        const correct = (revision: number) =>
          platform.correctMoveIn(moveInKey, { ...resident(), lastName: 'Corrected', revision });
        for (const revision of [2, 2, 1]) assert.deepEqual(await correct(revision), DONE);
        assert.deepEqual(await platform.withdrawMoveIn(moveInKey), DONE);
        assert.deepEqual(await platform.withdrawMoveIn(moveInKey), DONE);
        assert.equal((await correct(3)).state, 'failed');
        assert.equal((await platform.moveIn(moveInKey, resident())).state, 'failed');
      },
      'change-move-in',
    ),
    check(
      'A correction or withdrawal may overtake its move-in',
      async () => {
        const [corrected, withdrawn] = [randomUUID(), randomUUID()];
        assert.deepEqual(await platform.correctMoveIn(corrected, { ...resident(), revision: 1 }), DONE);
        assert.deepEqual(await platform.moveIn(corrected, resident()), DONE);
        for (const key of [corrected, withdrawn]) assert.deepEqual(await platform.withdrawMoveIn(key), DONE);
        assert.equal((await platform.moveIn(withdrawn, resident())).state, 'failed');
      },
      'change-move-in',
    ),
    check(
      'A device is removed only from its own unit, and its pairing then says that it left',
      async () => {
        for (const device of plan.devices.toReversed()) {
          for (const [unit, hasLeft] of [
            [other, false],
            [home, true],
          ] as const) {
            await remove(unit, device);
            // The first device has also left by being moved.
            if (device === first && !hasLeft) continue;
            const answer = await platform.readPairing(pairingOf(device).key);
            assertPaired(answer);
            assert.equal(answer.left ?? false, hasLeft);
          }
        }
      },
      'remove',
    ),
  ];
}
