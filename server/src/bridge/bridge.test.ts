import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { SOURCE_COMMAND, spawnServer } from '../testing/process';
import { readBridgeSettings } from './settings';
import { simulateDevice } from './testing/devices';
import { eventually } from './testing/eventually';
import { startSite } from './testing/site';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 120_000 });
let site, unit;

beforeAll(async () => {
  site = await startSite();
  unit = await site.addUnit('101');
});
afterAll(() => site.stop());

async function pairHub(serial, unitLabel) {
  const key = randomUUID();
  await site.platform.startPairing(key, {
    ...(await site.resolve(unitLabel)),
    code: serial,
    deviceCategory: 'hub',
  });
  return site.outcome(key);
}

test('it will not start without a long key and a list of hubs, and listens on loopback', () => {
  expect(() => readBridgeSettings({})).toThrow(/BRIDGE_KEY must be set.*\nHUBS_FILE must name/);
  expect(() => readBridgeSettings({ ...site.env, BRIDGE_KEY: 'short' })).toThrow(/at least 32 characters/);
  expect(new URL(site.url).hostname).toBe('127.0.0.1');
});

test('killed in mid-pairing, it finds the lock that joined meanwhile, and the same key starts nothing', async () => {
  const lock = await simulateDevice('lock');
  const request = { ...unit.ids, code: lock.dsk, deviceCategory: 'lock' };
  await site.restart(async () => {
    const bridge = await spawnServer([...SOURCE_COMMAND, 'bridge'], site.env);
    try {
      await site.platform.startPairing('killed', request);
      await eventually(() => expect(unit.hub.mode()).toBe('adding'));
    } finally {
      await bridge.stop('SIGKILL');
    }
    await unit.hub.pressButton(lock);
  });
  const answer = await site.outcome('killed');
  expect(answer).toMatchObject({ state: 'paired', deviceId: lock.deviceId });
  expect(await site.platform.startPairing('killed', request)).toEqual(answer);
  expect(unit.hub.isArmed()).toBe(false);
});

test('a hub that is down, silent or talks nonsense affects only its own unit', async () => {
  const impostor = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(impostor, 'listening');
  const address = `ws://127.0.0.1:${impostor.address().port}`;
  onTestFinished(() => impostor.close());
  impostor.on('connection', (socket, { url }) => {
    if (url === '/down') socket.terminate();
    if (url === '/nonsense') socket.send('<html>');
    if (url === '/old') socket.send(JSON.stringify({ type: 'version', homeId: 1, maxSchemaVersion: 30 }));
  });
  const faults = {
    silent: /cannot be reached/,
    down: /cannot be reached/,
    nonsense: /could not be read/,
    old: /too old/,
  };
  for (const name in faults) await site.listHub(`HUB-${name}`, `${address}/${name}`);

  const answers = Object.keys(faults).map((name) => pairHub(`hub-${name}`, name));
  expect(await unit.install(await simulateDevice('thermostat'), 'thermostat')).toMatchObject({
    state: 'paired',
  });
  expect((await Promise.all(answers)).map(({ message }) => message)).toEqual(
    Object.values(faults).map((fault) => expect.stringMatching(fault)),
  );
});

test('a mistake in the list of hubs pairs nothing in the wrong unit', async () => {
  await site.listHub('HUB-TWIN', unit.hub.url);
  expect((await pairHub('HUB-TWIN', '103')).message).toMatch(/leads to another hub/);

  await writeFile(site.env.HUBS_FILE, '{"HUB-101": ');
  expect(await pairHub(unit.serial, '101')).toMatchObject({ state: 'paired' });
  expect(site.logs.join()).toContain('Check HUBS_FILE');

  const neighbour = await site.addHub('HUB-102');
  await site.listHub(unit.serial, neighbour.url);
  const lock = await simulateDevice('lock');
  expect((await site.outcome(await unit.scan(lock.dsk, 'lock'))).message).toMatch(
    /different Z-Wave controller/,
  );
  expect(neighbour.isArmed()).toBe(false);
  await site.listHub(unit.serial, unit.hub.url);
});

test('a dead hub is replaced, and its devices can be removed once it is off the list', async () => {
  const broken = await site.addUnit('104');
  const thermostat = await simulateDevice('thermostat');
  await broken.install(thermostat, 'thermostat');
  expect((await broken.remove(broken.serial)).message).toMatch(/Remove them first/);
  await site.listHub(broken.serial, undefined);
  const spare = await site.addHub('HUB-SPARE');
  await pairHub('HUB-SPARE', '104');
  for (const id of [thermostat.deviceId, broken.serial])
    expect(await broken.remove(id)).toEqual({ state: 'removed' });

  thermostat.reset();
  const key = await broken.scan(thermostat.dsk, 'thermostat');
  await spare.pressButton(thermostat);
  expect(await site.outcome(key)).toMatchObject({ state: 'paired' });
});
