import { afterEach, beforeEach, expect, test } from 'vitest';
import { connectPlatform } from './client';
import { STAND_IN_JOIN_MS, STAND_IN_KEY, STAND_IN_LATE_JOIN_MS, startStandIn } from './standIn';

const unit = (unitId) => ({ propertyId: 'p', unitId });
const codesIn = (unitId) => standIn.devicesIn(unitId).map(({ code }) => code);
let clock, standIn, platform;

beforeEach(async () => {
  clock = 0;
  standIn = await startStandIn({ now: () => clock });
  platform = connectPlatform({ url: standIn.url, apiKey: STAND_IN_KEY });
});
afterEach(() => standIn.stop());

async function pair(key, unitId, code, move) {
  await platform.startPairing(key, { ...unit(unitId), code, deviceCategory: 'lock', move });
  clock += STAND_IN_JOIN_MS;
  return platform.readPairing(key);
}

test('as a five-call platform it announces nothing, and moves a device without a word', async () => {
  standIn.setFeatures([]);
  expect((await platform.testCredentials()).features).toEqual([]);
  const first = await pair('a', '101', 'LK-1');
  expect(await pair('b', '102', 'LK-1')).toEqual(first);
  expect(await platform.readPairing('a')).toEqual(first);
  expect([codesIn('101'), codesIn('102')]).toEqual([[], ['LK-1']]);
  await expect(platform.cancelPairing('b')).rejects.toMatchObject({ fault: 'not_found' });
});

test('a device stays in its unit until a move succeeds', async () => {
  const { deviceId } = await pair('a', '101', 'LK-1');
  expect(await pair('b', '102', 'lk 1')).toMatchObject({ elsewhere: { ...unit('101'), deviceId } });
  await platform.startPairing('c', { ...unit('102'), code: 'LK-1', deviceCategory: 'lock', move: true });
  await platform.cancelPairing('c');
  clock += STAND_IN_JOIN_MS;
  expect(codesIn('101')).toEqual(['LK-1']);

  expect(await pair('d', '102', 'LK-1', true)).toMatchObject({ deviceId, movedFrom: unit('101') });
  expect(await platform.readPairing('a')).toMatchObject({ state: 'paired', left: true });
  expect([codesIn('101'), codesIn('102')]).toEqual([[], ['LK-1']]);
});

test('a late device joins with nobody asking, in the unit that asked for it last', async () => {
  await pair('a', '101', 'LATE-1');
  await pair('b', '102', 'LATE-1');
  clock += STAND_IN_LATE_JOIN_MS;
  expect([codesIn('101'), codesIn('102')]).toEqual([[], ['LATE-1']]);
  expect(await platform.readPairing('a')).toMatchObject({ state: 'failed' });
  expect(await platform.cancelPairing('b')).toMatchObject({ state: 'paired' });
});

test('a stray device can be removed, and a stuck one cannot', async () => {
  const { stray } = await pair('a', '101', 'STRAY-1');
  const stuck = await pair('b', '101', 'STUCK-1');
  const removeBoth = () =>
    Promise.all(
      [stray, stuck].map(({ deviceId }) => platform.removeDevice(deviceId, { ...unit('101'), deviceId })),
    );
  expect(await removeBoth()).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);
  clock += STAND_IN_JOIN_MS;
  expect(await removeBoth()).toMatchObject([{ state: 'removed' }, { state: 'failed' }]);
  expect(codesIn('101')).toEqual(['STUCK-1']);
});

test('the highest accepted revision of a move-in holds, in whatever order they arrive', async () => {
  const details = {
    ...unit('101'),
    firstName: 'Noor',
    email: null,
    phone: '2065550142',
    moveInDate: '2027-03-14',
  };
  const correct = (revision, lastName) => platform.correctMoveIn('k', { ...details, lastName, revision });
  await correct(2, 'Second');
  await correct(1, 'First');
  expect(await correct(3, 'Refused')).toMatchObject({ state: 'failed' });
  expect(await platform.moveIn('k', { ...details, lastName: 'Original' })).toEqual({ state: 'done' });
  expect(standIn.residentOf('101').lastName).toBe('Second');

  await platform.withdrawMoveIn('k');
  expect(await correct(4, 'Fourth')).toMatchObject({ state: 'failed' });
  expect(standIn.residentOf('101')).toBeUndefined();
});
