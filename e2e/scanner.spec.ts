import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { matterQr, zWaveQr } from '../server/src/labels/testLabels';
import { TASKS } from '../server/src/testing/crew';
import { button, field, text } from './support/app';
import { expectAccessible } from './support/axe';
import { LAUNCH } from './support/browser';
import { fakeCamera, filmCodes } from './support/fakeCamera';
import { expect, FAILED_REQUESTS, test as base } from './support/fixtures';
import { openTask } from './support/tasks';
import { expectPaired } from './support/unit';

const PIN = 40817;
const QR = zWaveQr([PIN, 12001, 23002, 34003, 45004, 56005, 61006, 7007]);
const MATTER = matterQr(20202021);
/** At 2× on a 390 px phone, the frame ends 155 camera pixels from the middle, and the picture at 215. */
const OUTSIDE = 172;

const test = base.extend<object, { film: string }>({
  film: [
    async ({ browserName }, use) => {
      const folder = mkdtempSync(join(tmpdir(), `smart-home-${browserName}-camera-`));
      filmCodes(join(folder, 'label.y4m'), {});
      await use(join(folder, 'label.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, film }, use) => use({ ...launchOptions, args: [...LAUNCH.args, ...fakeCamera(film)] }),
    { scope: 'worker' },
  ],
});
test.use({ expectedErrors: FAILED_REQUESTS });
test.beforeEach(({ crew }) => crew.link());

const entry = (page: Page) => field(page, 'Serial or code');
const sent = (server) => [...server.standIn.pairings.values()].map(({ code }) => code);

/** Lets the scanner decode enough frames to have chosen several times. */
const letItScan = (page: Page) =>
  page.evaluate(async () => {
    const grab = window.createImageBitmap;
    for (let frame = 0; frame < 10; frame += 1)
      await new Promise((grabbed) => (window.createImageBitmap = (...part) => (grabbed(0), grab(...part))));
    window.createImageBitmap = grab;
  });

test('of two barcodes the setup code pairs, with no tap and one request, and not again on the next task', async ({
  server,
  crew,
  phone,
  film,
}) => {
  filmCodes(film, { BE469ZP: 0, [QR]: -105 });
  const job = await crew.addJob({
    tasks: [TASKS.pairing, { ...TASKS.pairing, title: 'Pair the back lock' }],
  });
  const page = await phone(crew.installer);
  const decoderLoads = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.wasm')).length,
    );
  expect(await decoderLoads()).toBe(0);

  const held = [];
  await page.context().route('**/api/pairings', (route) => void held.push(route));
  await openTask(page, job, TASKS.pairing.title);
  await expect(text(page, 'Checking the label…')).toBeVisible();
  await letItScan(page);
  await expectAccessible(page, 'scanner');
  await held[0].continue();
  await expectPaired(page);

  await expect(text(page, 'That label was just read')).toBeVisible();
  await expect(entry(page)).toHaveValue('');
  await expectAccessible(page, 'scanner-same-label');
  expect([held.length, await decoderLoads(), sent(server)]).toEqual([1, 1, [QR]]);
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(stored).toContain('12001-23002');
  expect(stored).not.toMatch(new RegExp(`${PIN}-?12001`));

  await button(page, 'Scan it again').click();
  await expect.poll(() => held.length).toBe(2);
});

test('a code outside the frame is not read, nor one in it during typing', async ({
  server,
  crew,
  phone,
  film,
}) => {
  filmCodes(film, { [MATTER]: OUTSIDE });
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await expect(text(page, 'Move the label into the frame')).toBeVisible();
  await expectAccessible(page, 'scanner-outside');

  // Zooming out brings it into the frame.
  await entry(page).fill('LK-2');
  await button(page, 'Zoom 2×').click();
  await button(page, 'Zoom 4×').click();
  await letItScan(page);
  await expect(text(page, 'Paused while you type')).toBeVisible();
  expect(sent(server)).toEqual([]);

  await button(page, 'Clear Serial or code').click();
  await expectPaired(page);
  expect(sent(server)).toEqual([MATTER]);
});

test('a plain serial waits in the field for a tap, and an error leaves the torch in view', async ({
  server,
  crew,
  phone,
  film,
}) => {
  filmCodes(film, { 'SCAN ME FOR HELP': 0, 'LK-20419': 100 });
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await expect(entry(page)).toHaveValue('SCAN ME FOR HELP');
  await button(page, 'Clear Serial or code').click();
  await expect(entry(page)).toHaveValue('LK-20419');
  await letItScan(page);
  expect(sent(server)).toEqual([]);
  await expectAccessible(page, 'scanner-serial');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.route('**/api/pairings', (route) => route.abort(), { times: 1 });
  await button(page, 'Pair device').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expectAccessible(page, 'scanner-error');
  await expect(button(page, 'Turn torch on')).toBeInViewport({ ratio: 1 });

  await button(page, 'Pair device').click();
  await expectPaired(page);
  expect(sent(server)).toEqual(['LK-20419']);
});

test('a camera that another app holds opens with a tap, and a lost frame does not stop it', async ({
  crew,
  phone,
  film,
}) => {
  filmCodes(film, { [QR]: 0 });
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => {
      delete navigator.mediaDevices.getUserMedia;
      return Promise.reject(new DOMException('In use', 'NotReadableError'));
    };
    const grab = window.createImageBitmap;
    window.createImageBitmap = () => {
      window.createImageBitmap = grab;
      return Promise.reject(new DOMException('No frame', 'InvalidStateError'));
    };
  });
  await openTask(page, job, TASKS.pairing.title);
  await expect(text(page, 'The camera could not start')).toBeVisible();
  await expectAccessible(page, 'camera-broken');
  await button(page, 'Try the camera again').click();
  await expectPaired(page);
});
