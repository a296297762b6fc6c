import { afterEach, beforeEach, expect, test } from 'vitest';
import { connectPlatform } from './client';
import { STAND_IN_JOIN_MS, STAND_IN_KEY, startStandIn } from './standIn';

const UNIT = { propertyId: 'p', unitId: 'u' };
const RESIDENT = {
  ...UNIT,
  firstName: 'Noor',
  lastName: 'Haddad',
  email: null,
  phone: '2065550142',
  moveInDate: '2027-03-14',
};
let clock, standIn, platform;

beforeEach(async () => {
  clock = 0;
  standIn = await startStandIn({ now: () => clock });
  platform = connectPlatform({ url: `${standIn.url}/`, apiKey: STAND_IN_KEY });
});
afterEach(() => standIn.stop());

test('a pairing is read by its key, and a repeated key starts nothing new', async () => {
  const request = { ...UNIT, code: 'LK-7731', deviceCategory: 'lock' };
  expect(await platform.readPairing('k')).toBeNull();
  expect(await platform.startPairing('k', request)).toEqual({
    state: 'pending',
    message: 'Press the button on the lock',
  });
  clock += STAND_IN_JOIN_MS;
  const paired = await platform.readPairing('k');
  expect(paired).toMatchObject({ state: 'paired', deviceName: 'Smart lock' });
  expect(await platform.startPairing('k', request)).toEqual(paired);
  expect(standIn.pairings.size).toBe(1);
});

test('a wrong key says who can fix it', async () => {
  await expect(connectPlatform({ url: standIn.url, apiKey: 'other' }).testCredentials()).rejects.toThrow(
    /API key\. Ask an admin/,
  );
});

test.each([
  ['429', { status: 429, body: {} }, 'busy'],
  ['503', { status: 503, body: '<html>' }, 'down'],
  ['a redirect', { status: 307, body: '' }, 'malformed'],
  ['text that is not JSON', { status: 200, body: '<html>' }, 'malformed'],
  ['JSON of another shape', { status: 200, body: { state: 'maybe' } }, 'malformed'],
  ['a reply over the cap', { status: 200, body: { state: 'done', pad: 'x'.repeat(70_000) } }, 'malformed'],
  ['422 with no message', { status: 422, body: {} }, 'refused'],
])('%s gives a message to act on', async (_, reply, fault) => {
  standIn.intercept(() => reply);
  await expect(platform.moveIn('k', RESIDENT)).rejects.toMatchObject({
    fault,
    message: expect.stringMatching(/try again|ask a/i),
  });
});

test('a platform that never answers times out, and a dead one is unreachable', async () => {
  standIn.intercept(() => new Promise(() => {}));
  const impatient = connectPlatform({ url: standIn.url, apiKey: STAND_IN_KEY, timeoutMs: 50 });
  await expect(impatient.testCredentials()).rejects.toMatchObject({ fault: 'timeout' });
  await standIn.stop();
  await expect(platform.testCredentials()).rejects.toMatchObject({ fault: 'unreachable' });
});

test('the platform’s message becomes one short line', async () => {
  const message = `No\0\r\nlease ${'at all '.repeat(500)}`;
  standIn.intercept(() => ({ status: 200, body: { state: 'failed', message } }));
  expect((await platform.moveIn('k', RESIDENT)).message).toMatch(/^No lease [a-z ]{400,500}…$/);
});

test('a call that certainly did nothing is told apart from one whose outcome is unknown', async () => {
  const outcomeOf = () => platform.moveIn('k', RESIDENT).catch((error) => error.hadNoEffect);
  await standIn.setReachable(false);
  expect(await outcomeOf()).toBe(true);
  await standIn.setReachable(true);
  for (const [status, hadNoEffect] of [
    [422, true],
    [401, false],
    [429, false],
    [400, false],
    [404, false],
    [503, false],
  ]) {
    standIn.intercept(() => ({ status, body: {} }));
    expect(await outcomeOf(), String(status)).toBe(hadNoEffect);
  }
  expect(standIn.residentOf('u')).toBeUndefined();

  standIn.intercept((_, answer) => answer() && 'hang up');
  expect(await outcomeOf()).toBe(false);
  expect(standIn.residentOf('u')).toEqual(RESIDENT);
});

test('unknown features are ignored, and null stands for a missing field', async () => {
  standIn.intercept(() => ({ status: 200, body: { ok: true, features: ['teleport', 7, 'cancel'] } }));
  expect((await platform.testCredentials()).features).toEqual(['cancel']);
  const paired = { state: 'paired', deviceId: 'd', deviceName: 'Lock' };
  standIn.intercept(() => ({ status: 200, body: { ...paired, movedFrom: null, left: null } }));
  expect(await platform.readPairing('k')).toEqual(paired);
});
