import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { LOCK_SLOTS, simulateDevice } from './testing/devices';
import { eventually } from './testing/eventually';
import { startSite } from './testing/site';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });
const TODAY = '2027-03-14';
const CARETAKER = '4711';
let site, unit, lock;

beforeAll(async () => {
  site = await startSite();
  site.clock.set(`${TODAY}T20:00Z`);
  unit = await site.addUnit('101');
  lock = await simulateDevice('lock');
  lock.enterCode(1, CARETAKER);
  await unit.install(lock, 'lock');
});
afterAll(() => site.stop());

const resident = (email, moveInDate = TODAY) => ({
  ...unit.ids,
  firstName: 'Noor',
  lastName: 'Haddad',
  email,
  phone: null,
  moveInDate,
  timeZone: 'America/Los_Angeles',
});
const errors = () => site.logs.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50);
const codeSentTo = (email) =>
  eventually(() => {
    expect(site.codesSentTo(email)).toHaveLength(1);
    return site.codesSentTo(email)[0];
  });
const holds = (device, ...codes) => eventually(() => expect(device.codes().filter(Boolean)).toEqual(codes));

async function moveIn(...details) {
  const key = randomUUID();
  expect(await site.platform.moveIn(key, resident(...details))).toEqual({ state: 'done' });
  return key;
}

test('with no email address or no lock, a move-in is refused with the reason', async () => {
  const refusalOf = async (request) => (await site.platform.moveIn(randomUUID(), request)).message;
  expect(await refusalOf({ ...resident(null), phone: '2065550142' })).toMatch(/Add the resident’s email/);
  expect(await refusalOf({ ...resident('a@example.com'), ...(await site.resolve('999')) })).toMatch(
    /no paired lock/,
  );
});

test('a code is written once and emailed, changed by a correction, and cleared by a withdrawal', async () => {
  const key = await moveIn('typo@example.com');
  const first = await codeSentTo('typo@example.com');
  expect(lock.codes()).toEqual([CARETAKER, first, undefined]);
  await site.restart();
  await site.platform.moveIn(key, resident('typo@example.com'));

  await site.platform.correctMoveIn(key, { ...resident('noor@example.com'), revision: 1 });
  const second = await codeSentTo('noor@example.com');
  expect(lock.codes()).toEqual([CARETAKER, second, undefined]);
  expect(second).not.toBe(first);
  expect(site.codesSentTo('typo@example.com')).toEqual([first]);

  await site.platform.withdrawMoveIn(key);
  await holds(lock, CARETAKER);
  expect(errors()).toEqual([]);
});

test('a future resident’s code replaces the last one’s when the date begins in their zone', async () => {
  const leaving = await moveIn('leaving@example.com');
  const old = await codeSentTo('leaving@example.com');
  await moveIn('coming@example.com', '2027-03-15');
  // It is the 15th in UTC, and still the 14th in Los Angeles. The correction shows that the bridge has looked.
  site.clock.set('2027-03-15T06:00Z');
  await site.platform.correctMoveIn(leaving, { ...resident('still@example.com'), revision: 1 });
  await holds(lock, CARETAKER, await codeSentTo('still@example.com'));
  expect(site.codesSentTo('coming@example.com')).toEqual([]);

  await site.restart(() => site.clock.set('2027-03-15T07:00Z'));
  const code = await codeSentTo('coming@example.com');
  expect(lock.codes()).toEqual([CARETAKER, code, undefined]);
  expect(code).not.toBe(old);
  const late = await site.platform.correctMoveIn(leaving, { ...resident('back@example.com'), revision: 2 });
  expect(late).toMatchObject({ state: 'failed' });
});

test('a slot that someone else has taken over is left alone', async () => {
  await moveIn('before@example.com');
  await codeSentTo('before@example.com');
  lock.enterCode(2, '8080');
  await moveIn('after@example.com');
  await holds(lock, CARETAKER, '8080', await codeSentTo('after@example.com'));
});

test('a dead lock is logged as an error, and gets the code when it is back', async () => {
  lock.answering = false;
  await moveIn('waiting@example.com');
  await eventually(() =>
    expect(errors()).toContainEqual(
      expect.objectContaining({ unit: 'Unit 101 at Alder Court', moveInDate: TODAY }),
    ),
  );
  expect(site.codesSentTo('waiting@example.com')).toEqual([]);

  lock.answering = true;
  site.clock.advance(60_000);
  const code = await codeSentTo('waiting@example.com');
  expect(lock.codes()).toContain(code);
  expect(site.logs.join()).not.toMatch(new RegExp(`\\b${code}\\b|example\\.com`));
});

test('a replacement lock gets the resident’s code, and the old one leaves without it', async () => {
  await moveIn('staying@example.com');
  const code = await codeSentTo('staying@example.com');
  const replacement = await simulateDevice('lock');
  await unit.install(replacement, 'lock');
  await holds(replacement, code);

  await Promise.all([unit.remove(lock.deviceId), unit.hub.pressButton(lock)]);
  expect(lock.codes()).not.toContain(code);
  expect(site.codesSentTo('staying@example.com')).toEqual([code]);
});

test('with no mail server, a code that the outbox could not take is written there once it can', async () => {
  const { SMTP_URL, DATA_DIR } = site.env;
  const outbox = join(DATA_DIR, 'outbox');
  await writeFile(outbox, 'in the folder’s way');
  await site.restart(() => (site.env.SMTP_URL = ''));
  await moveIn('outbox@example.com');
  await eventually(() => expect(errors().at(-1).faults).toEqual(['The code could not be emailed']));
  await rm(outbox);
  site.clock.advance(5_000);
  await eventually(async () => {
    const mail = await readFile(join(outbox, (await readdir(outbox))[0]), 'utf8');
    expect(mail).toMatch(/^To: outbox@example.com$[^]*^\d{6}$/m);
  });
  await site.restart(() => (site.env.SMTP_URL = SMTP_URL));
});

test('a full lock and a refused email are logged as errors, and the other lock still gets the code', async () => {
  const full = await simulateDevice('lock');
  for (let slot = 1; slot <= LOCK_SLOTS; slot += 1) full.enterCode(slot, `100${slot}`);
  await unit.install(full, 'lock');
  const key = await moveIn('unknown@example.com');
  const faults = [expect.stringMatching(/no empty slot/), 'The code could not be emailed'];
  await eventually(() => expect(errors().at(-1).faults).toEqual(faults));

  await site.platform.correctMoveIn(key, { ...resident('found@example.com'), revision: 1 });
  await codeSentTo('found@example.com');
  expect(site.mailbox.to('found@example.com')[0].mail.text).toMatch(/One of your locks does not have it yet/);
  expect(full.codes()).toEqual(['1001', '1002', '1003']);
});
