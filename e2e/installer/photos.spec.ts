import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { TASKS, testJpeg } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, taskRow, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/fixtures';
import { openTask, pickPhotos } from '../support/tasks';

/** Lets the first photo be resized, and holds the rest until the returned function is called. */
async function slowResizing(page: Page) {
  await page.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    const gate = new Promise((resolve) => (window.openGate = resolve));
    let count = 0;
    OffscreenCanvas.prototype.convertToBlob = async function (options) {
      if (++count > 1) await gate;
      return convertToBlob.call(this, options);
    };
  });
  return () => page.evaluate('openGate()');
}

test('six picked photos have tiles at once, and Done waits for them while the installer goes on', async ({
  crew,
  phone,
}) => {
  const instructions = 'Show the whole door, with the keypad lit.';
  const photoTask = { ...TASKS.photo, instructions, config: { minPhotos: 6, maxPhotos: 8 } };
  const job = await crew.addJob({ tasks: [photoTask, TASKS.note] });
  const page = await phone(crew.installer);
  await openTask(page, job, photoTask.title);
  await expect(text(page, instructions)).toBeVisible();
  const finishResizing = await slowResizing(page);
  await pickPhotos(page, await Promise.all(Array.from({ length: 6 }, () => testJpeg())));
  await expect(button(page, /^View photo/)).toHaveCount(1);
  await expect(page.getByRole('progressbar', { name: /^Saving photo/ })).toHaveCount(5);
  await expect(text(page, '6 photos')).toBeVisible();
  await expectAccessible(page, 'photos-saving');

  await button(page, 'Done').click();
  await button(page, 'Undo').click();
  await expect(heading(page, photoTask.title)).toBeVisible();
  await button(page, 'Done').click();
  await field(page, 'Note').fill('Fitted');
  await button(page, 'Done').click();
  await expect(taskRow(page, photoTask.title)).toContainText('Saving photos');
  await expect(button(page, 'Submit for QA')).toBeDisabled();
  await expectAccessible(page, 'runner-saving');
  await finishResizing();
  await button(page, 'Submit for QA').click();
  await expect(text(page, 'Submitted for QA')).toBeVisible();
  const { tasks } = await crew.manager.call('GET /jobs/:id', { id: job.id });
  expect(tasks[0].photos).toMatchObject(Array(6).fill({ uploadState: 'uploaded' }));
});

test('library photos keep their date, lose their transparency, count once, and show QA’s marks', async ({
  crew,
  phone,
}) => {
  const job = await crew.addJob({ tasks: [{ ...TASKS.photo, config: { minPhotos: 3, maxPhotos: 5 } }] });
  const read = async () => (await crew.manager.call('GET /jobs/:id', { id: job.id })).tasks[0].photos;
  const lines = '<svg width="64" height="64"><path d="M0 16h64v16H0z"/></svg>';
  const diagram = await sharp(Buffer.from(lines)).png().toBuffer();
  const june = await sharp(await testJpeg())
    .withExif({ IFD2: { DateTimeOriginal: '2020:06:12 23:30:00' } })
    .toBuffer();
  const page = await phone(crew.installer, { timezoneId: 'Asia/Tokyo' });
  await openTask(page, job, TASKS.photo.title);
  await pickPhotos(page, [diagram, june]);
  await expect(text(page, 'Uploaded')).toHaveCount(2);
  await pickPhotos(page, [june]);
  await expect(page.getByRole('alert')).toHaveText(
    '1 photo not added. This task has the same picture already.',
  );
  await expect(text(page, '2 photos')).toBeVisible();

  const [drawn, old] = await read();
  expect(drawn).toMatchObject({ source: 'library', takenAt: expect.stringContaining(crew.date()) });
  expect(old).toMatchObject({ source: 'library', takenAt: '2020-06-13T04:30:00.000Z' });
  expect(old.addedAt).toContain(crew.date());
  const stored = await crew.manager.call('GET /photos/:id/file', { id: drawn.id });
  const grey = await sharp(stored).greyscale().raw().toBuffer();
  expect([grey[24 * 64], grey[56 * 64]]).toEqual([0, 255]);

  await crew.submit(job);
  const verdicts = [
    { taskId: old.taskId, verdict: 'rejected', comment: 'From last year', photoIds: [old.id] },
  ];
  await crew.manager.call('POST /jobs/:id/review', { id: job.id, body: { reviewRound: 0, verdicts } });
  await expect(text(page, 'Marked wrong')).toHaveCount(1);
  await expectAccessible(page, 'photos-marked');
  await button(page, 'Remove photo 2').click();
  await button(page, 'Remove photo').click();
  await expect(text(page, 'Marked wrong')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByRole('region', { name: 'History' })).toContainText(`, ${crew.date().slice(0, 4)}, `);
  await button(page, 'Back').click();
  await expect(jobCard(page, '101')).toContainText('Rejected');
});
