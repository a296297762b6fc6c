import { simulateDevice } from '../server/src/bridge/testing/devices';
import { BRIDGE_KEY, type Site, startSite } from '../server/src/bridge/testing/site';
import { TASKS } from '../server/src/testing/crew';
import { button, jobCard, text } from './support/app';
import { test as base, expect } from './support/fixtures';
import { openReview } from './support/qa';
import { moveResidentIn, submitUnit, typeSerial } from './support/unit';

const test = base.extend<{ site: Site }>({
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    await site.stop();
  },
  serverOptions: ({ site }, use) => use({ settings: { platformUrl: site.url } }),
});

const pairing = (deviceCategory: string) => ({
  ...TASKS.pairing,
  title: `Pair the ${deviceCategory}`,
  config: { deviceCategory },
});

test('through Z-Wave JS, a unit goes from hub, lock and thermostat to the emailed code in its lock', async ({
  site,
  server,
  crew,
  phone,
}) => {
  site.clock.set(server.clock.now());
  const hub = await site.addHub('HUB-0001');
  const [lock, thermostat] = [await simulateDevice('lock'), await simulateDevice('thermostat')];
  await crew.admin.call('PUT /integration', { body: { apiKey: BRIDGE_KEY } });
  const job = await crew.addJob({ tasks: [...['hub', 'lock', 'thermostat'].map(pairing), TASKS.moveIn] });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);

  async function startPairing(category: string, code: string) {
    await expect(text(installer, `Pair the ${category}`)).toBeVisible();
    await typeSerial(installer, code);
  }

  await jobCard(installer, '101').click();
  await button(installer, 'Start job').click();
  await startPairing('hub', 'HUB-0001');
  await startPairing('lock', lock.smartStartQr);
  await expect(text(installer, /^Switch the lock on/)).toBeVisible();
  await hub.switchOn(lock);
  await startPairing('thermostat', thermostat.dsk);
  await expect(text(installer, /^Press the pairing button on the thermostat/)).toBeVisible();
  await hub.pressButton(thermostat);
  await submitUnit(installer);

  await openReview(manager, '101');
  await button(manager, 'Approve all 3').click();
  await expect(jobCard(installer, '101')).toContainText('Approved');
  expect(lock.codes().filter(Boolean)).toEqual([]);

  await jobCard(installer, '101').click();
  await moveResidentIn(installer);
  await expect.poll(() => site.codesSentTo('noor@example.com')).toHaveLength(1);
  const [code] = site.codesSentTo('noor@example.com');
  expect(lock.codes().filter(Boolean)).toEqual([code]);
  expect(hub.isArmed()).toBe(false);

  const finished = await crew.manager.call('GET /jobs/:id', { id: job.id });
  expect(finished.status).toBe('completed');
  expect(finished.tasks.flatMap(({ pairings }) => pairings.map((one) => one.platformDeviceId))).toEqual([
    'HUB-0001',
    lock.deviceId,
    thermostat.deviceId,
  ]);
  const shown = [JSON.stringify(finished), await installer.locator('body').innerText(), ...server.logs];
  expect([...shown, ...site.logs].join()).not.toMatch(
    new RegExp(`\\b${code}\\b|${lock.dsk}|${thermostat.dsk}`),
  );
});
