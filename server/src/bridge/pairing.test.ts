import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PAIRING_TIMEOUT_MS } from '@smart-home/domain/rules/pairing';
import { dskToString, NodeStatus } from '@zwave-js/core';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { INCLUSION_MS } from './pairing';
import { EXCLUSION_MS } from './removal';
import { simulateDevice } from './testing/devices';
import { eventually } from './testing/eventually';
import { startSite } from './testing/site';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });
let site, unit, hub;

beforeAll(async () => {
  site = await startSite();
  unit = await site.addUnit('101');
  hub = unit.hub;
});
afterEach(() => eventually(() => expect([hub.isArmed(), hub.sockets()]).toEqual([false, 0])));
afterAll(() => site.stop());

const failure = (message) => ({ state: 'failed', message: expect.stringMatching(message) });
const prompted = (key, message) =>
  eventually(async () =>
    expect(await site.platform.readPairing(key)).toEqual({
      state: 'pending',
      message: expect.stringMatching(message),
    }),
  );
const withWrongPin = ({ dsk }) => `${dsk.startsWith('11111') ? '22222' : '11111'}${dsk.slice(5)}`;

async function exclude(device, deviceId = device.deviceId) {
  const [answer] = await Promise.all([unit.remove(deviceId), hub.pressButton(device)]);
  expect(answer).toEqual({ state: 'removed' });
}

test('a SmartStart lock joins after the timeout, and its PIN is kept nowhere', async () => {
  const lock = await simulateDevice('lock');
  const key = await unit.scan(lock.smartStartQr, 'lock');
  await prompted(key, /Switch the lock on/);
  site.clock.advance(INCLUSION_MS + 1);
  await eventually(() => expect(hub.sockets()).toBe(0));
  expect(await unit.install(await simulateDevice('thermostat'), 'thermostat')).toMatchObject({
    state: 'paired',
  });

  await hub.switchOn(lock);
  await eventually(async () => {
    site.clock.advance(15_000);
    expect(await site.platform.readPairing(key)).toEqual({
      state: 'paired',
      deviceId: lock.deviceId,
      deviceName: 'Z-Wave lock',
    });
  });
  const files = (await readdir(site.env.DATA_DIR)).map((name) =>
    readFile(join(site.env.DATA_DIR, name), 'latin1'),
  );
  const kept = [...(await Promise.all(files)), ...site.logs].join().replaceAll('-', '');
  expect(kept).toContain(lock.deviceId.replaceAll('-', ''));
  expect(kept).not.toContain(lock.dsk.slice(0, 11).replace('-', ''));
});

test('a wrong PIN leaves a stray device, and the right one pairs once that is removed', async () => {
  const lock = await simulateDevice('lock');
  const key = await unit.scan(withWrongPin(lock), 'lock');
  await hub.pressButton(lock);
  const answer = await site.outcome(key);
  expect(answer).toMatchObject(failure(/PIN was wrong.*Remove it/));
  await exclude(lock, answer.stray.deviceId);

  const retry = await unit.scan(lock.dsk, 'lock');
  await hub.pressButton(lock);
  expect(await site.outcome(retry)).toMatchObject({ state: 'paired', deviceId: lock.deviceId });
});

test.each([
  ['an unsecured lock', 'unsecured lock', true, /without S2 security/],
  ['another device’s button', 'lock', false, /different device joined/],
  [
    'a thermostat’s DSK typed for a lock',
    'thermostat',
    true,
    /This is a thermostat, but the task needs a lock/,
  ],
])('%s is not paired, and can be removed', async (_, kind, ownLabel, message) => {
  const device = await simulateDevice(kind);
  const key = await unit.scan((ownLabel ? device : await simulateDevice('lock')).dsk, 'lock');
  await hub.pressButton(device);
  const answer = await site.outcome(key);
  expect(answer).toMatchObject(failure(message));
  await exclude(device, answer.stray.deviceId);
});

test('a sleeping sensor is paired only once it has been woken', async () => {
  const sensor = await simulateDevice('sensor');
  const dozeOff = (_, stage) => stage === 'NodeInfo' && (sensor.answering = false);
  hub.driver.controller.once('node added', (node) => node.on('interview stage completed', dozeOff));
  const key = await unit.scan(sensor.s2Qr, 'sensor');
  await hub.pressButton(sensor);
  await prompted(key, /Wake the sensor/);
  const node = hub.driver.controller.nodes.get(sensor.node.id);
  await eventually(() => expect(node.status).toBe(NodeStatus.Asleep));
  await prompted(key, /Wake the sensor/);
  await hub.wake(sensor);
  expect(await site.outcome(key)).toMatchObject({ state: 'paired', deviceId: sensor.deviceId });
});

test('what cannot pair says why, without troubling the hub', async () => {
  const thermostat = await simulateDevice('thermostat');
  const refusalOf = (ids, code, deviceCategory) =>
    site.platform.startPairing(randomUUID(), { ...ids, code, deviceCategory });
  expect(await refusalOf(unit.ids, 'LK-20419', 'lock')).toEqual(failure(/QR code, or type its whole DSK/));
  expect(await refusalOf(unit.ids, thermostat.s2Qr, 'lock')).toEqual(failure(/This is a thermostat/));
  expect(await refusalOf(unit.ids, 'HUB-9999', 'hub')).toEqual(failure(/not on the bridge’s list/));
  const bare = await site.resolve('999');
  expect(await refusalOf(bare, thermostat.s2Qr, 'thermostat')).toEqual(failure(/Pair its hub first/));
});

test('one inclusion runs at a time, until it is cancelled, overtaken or over', async () => {
  const [first, second] = [await simulateDevice('lock'), await simulateDevice('lock')];
  const cancel = async (key) => {
    await site.platform.cancelPairing(key);
    expect(await site.outcome(key)).toEqual(failure(/cancelled/));
    await eventually(() => expect(hub.isArmed()).toBe(false));
  };
  for (const code of [first.smartStartQr, first.dsk]) {
    const key = await unit.scan(code, 'lock');
    await prompted(key, /the lock/);
    await cancel(key);
  }

  const stale = await unit.scan(first.dsk, 'lock');
  await prompted(stale, /Press the pairing button/);
  expect(await site.outcome(await unit.scan(second.dsk, 'lock'))).toEqual(
    failure(/busy with another device/),
  );
  site.clock.advance(PAIRING_TIMEOUT_MS);
  const next = await unit.scan(second.dsk, 'lock');
  await prompted(next, /Press the pairing button/);
  expect(await site.outcome(stale)).toEqual(failure(/later request/));
  site.clock.advance(INCLUSION_MS);
  expect(await site.outcome(next)).toEqual(failure(/did not join/));
});

test('a removal fails if no button is pressed or the wrong one, and a dead device needs none', async () => {
  const [lock, thermostat] = [await simulateDevice('lock'), await simulateDevice('thermostat')];
  await unit.install(lock, 'lock');
  await unit.install(thermostat, 'thermostat');
  const [mistaken] = await Promise.all([unit.remove(lock.deviceId), hub.pressButton(thermostat)]);
  expect(mistaken).toEqual(failure(/thermostat was pressed, and it left instead/));

  const unanswered = unit.remove(lock.deviceId);
  await eventually(() => expect(hub.mode()).toBe('removing'));
  site.clock.advance(EXCLUSION_MS);
  expect(await unanswered).toEqual(failure(/did not leave/));

  lock.answering = false;
  expect(await unit.remove(lock.deviceId)).toEqual({ state: 'removed' });
  expect(hub.driver.controller.getNodeByDSK(lock.dsk)).toBeUndefined();
});

test('a reset device pairs again or moves, and its dead node goes', async () => {
  const next = await site.addUnit('102');
  const lock = await simulateDevice('lock');
  const nodesOn = ({ driver }) =>
    [...driver.controller.nodes.values()].filter(({ dsk }) => dsk && dskToString(dsk) === lock.dsk);
  await unit.install(lock, 'lock');
  lock.reset();
  expect(await unit.install(lock, 'lock')).toMatchObject({ state: 'paired' });
  await eventually(() => expect(nodesOn(hub).map(({ id }) => id)).toEqual([lock.node.id]));

  expect(await site.outcome(await next.scan(lock.s2Qr, 'lock'))).toEqual({
    ...failure(/Unit 101 at Alder Court/),
    elsewhere: { ...unit.ids, deviceId: lock.deviceId },
  });
  const key = await next.scan(lock.smartStartQr, 'lock', true);
  lock.reset();
  await next.hub.switchOn(lock);
  expect(await site.outcome(key)).toMatchObject({ state: 'paired', movedFrom: unit.ids });
  await eventually(() => expect(nodesOn(hub)).toEqual([]));
  expect(await site.outcome(await unit.scan(next.serial, 'hub', true))).toEqual(
    failure(/still serves devices/),
  );
});
