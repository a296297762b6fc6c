import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zWaveQr } from '../server/src/labels/testLabels';
import { TASKS } from '../server/src/testing/crew';
import { text } from './support/app';
import { expectAccessible } from './support/axe';
import { LAUNCH } from './support/browser';
import { fakeCamera } from './support/fakeCamera';
import { expect, test as base } from './support/fixtures';
import { openTask } from './support/tasks';
import { expectPaired } from './support/unit';

const PIN = 40817;
const QR = zWaveQr([PIN, 12001, 23002, 34003, 45004, 56005, 61006, 7007]);

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'smart-home-camera-'));
      await use({ ...launchOptions, args: [...LAUNCH.args, ...fakeCamera(QR, join(folder, 'label.y4m'))] });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test('a Z-Wave QR code that is read many times pairs with no tap and one request', async ({
  server,
  crew,
  phone,
}) => {
  await crew.link();
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  const decoderLoads = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.wasm')).length,
    );
  expect(await decoderLoads()).toBe(0);

  // The first request is held, while the scanner grabs frame after frame of the same label.
  const held = [];
  await page.context().route('**/api/pairings', (route) => void held.push(route));
  let frames = 0;
  await page.exposeFunction('onFrame', () => void (frames += held.length));
  await page.evaluate(() => {
    const grab = window.createImageBitmap;
    window.createImageBitmap = (video) => window.onFrame().then(() => grab(video));
  });
  await openTask(page, job, TASKS.pairing.title);
  await expect.poll(() => frames).toBeGreaterThanOrEqual(5);
  await expectAccessible(page, 'scanner');
  await held[0].continue();

  await expectPaired(page);
  await expect(text(page, '12001-23002-34003-45004-56005-61006-07007')).toBeVisible();
  expect([held.length, await decoderLoads()]).toEqual([1, 1]);
  expect([...server.standIn.pairings.values()].map(({ code }) => code)).toEqual([QR]);
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(stored).toContain('12001-23002');
  expect(stored).not.toMatch(new RegExp(`${PIN}-?12001`));
});
