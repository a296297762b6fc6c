import type { Page } from '@playwright/test';
import { encode } from 'uqr';
import { zWaveQr } from '../../server/src/labels/testLabels';
import { STAND_IN_JOIN_MS } from '../../server/src/platform/standIn';
import { TASKS, testJpeg } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/fixtures';
import { settle } from '../support/network';
import { pickPhotos } from '../support/tasks';

/** Makes a canvas the camera. The returned function points it at a QR code, or with none at a blank wall. */
async function movableCamera(page: Page) {
  await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = canvas.getContext('2d')!;
    setInterval(() => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, 640, 480);
      context.fillStyle = 'black';
      const rows = window.label ?? [];
      const at = (middle: number, index: number) => Math.round(middle + (index - rows.length / 2) * 6);
      rows.forEach((row, y) =>
        row.forEach((dark, x) => dark && context.fillRect(at(320, x), at(240, y), 6, 6)),
      );
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  });
  return (code?: string) =>
    page.evaluate((rows) => void (window.label = rows), code ? encode(code, { border: 0 }).data : []);
}

const pairings = [1, 2, 3, 4].map((number) => ({ ...TASKS.pairing, title: `Pair lock ${number}` }));
const checklists = ['Before', 'After'].map((title) => ({
  ...TASKS.checklist,
  title,
  config: { items: ['Power', 'Door', 'Floor'] },
}));
const photoTasks = [3, 2].map((count) => ({
  ...TASKS.photo,
  title: `Take ${count} photos`,
  config: { minPhotos: count, maxPhotos: 5 },
}));

test('four QR pairings, six ticks, five photos and a note take 21 taps, shutter aside', async ({
  server,
  crew,
  phone,
}) => {
  await crew.link();
  const job = await crew.addJob({ tasks: [...pairings, ...checklists, ...photoTasks, TASKS.note] });
  await crew.addJob();
  const page = await phone(crew.installer, { permissions: ['camera'] });
  const pointAt = await movableCamera(page);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');

  await jobCard(page, '101').click();
  await button(page, 'Start job').click();
  for (const [index, { title }] of pairings.entries()) {
    await expect(heading(page, title)).toBeVisible();
    await pointAt(zWaveQr([40817, 12001 + index, 23002, 34003, 45004, 56005, 61006, 7007]));
    await expect.poll(() => server.standIn.pairings.size).toBe(index + 1);
    await pointAt();
    await settle(page);
    server.clock.advance(STAND_IN_JOIN_MS);
  }
  for (const { title, config } of checklists) {
    await expect(heading(page, title)).toBeVisible();
    for (const name of config.items) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Done').click();
  }
  for (const { config } of photoTasks) {
    for (let count = 1; count <= config.minPhotos; count += 1) {
      await pickPhotos(page, [await testJpeg()], 'Take photo');
      await expect(button(page, /^View photo/)).toHaveCount(count);
    }
    await button(page, 'Done').click();
  }
  await field(page, 'Note').click();
  await page.keyboard.insertText('Keys are with the front desk');
  await button(page, 'Done').click();
  await button(page, 'Submit for QA').click();
  await expect(text(page, 'Submitted for QA')).toBeVisible();
  await expectAccessible(page, 'runner-next-unit');
  await button(page, 'Next: Unit 102').click();

  await expect(heading(page, 'Unit 102')).toBeVisible();
  expect(await page.evaluate('taps')).toBeLessThanOrEqual(21);
  expect(await crew.manager.call('GET /jobs/:id', { id: job.id })).toMatchObject({ tasksDone: 9 });
  await button(page, 'Back').click();
  await expect(heading(page, 'Today')).toBeVisible();
});
