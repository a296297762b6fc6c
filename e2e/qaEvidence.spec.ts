import { randomUUID } from 'node:crypto';
import { addPhoto, editTask, LATEST, pairDevice } from '../server/src/client/actions';
import { STAND_IN_JOIN_MS } from '../server/src/platform/standIn';
import { TASKS, testJpeg } from '../server/src/testing/crew';
import { button, field, heading, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { settle } from './support/network';
import { DESK, nineTasks, openReview, reviewed, reviewOrder, verdict } from './support/qa';

const tiles = (page) => button(page, /^View photo /);

async function expectWhollyInView(locator, count) {
  await expect(locator).toHaveCount(count);
  for (const each of await locator.all()) await expect(each).toBeInViewport({ ratio: 1 });
}

test('nine tasks with five photos fit a desk, lead with the photos on a phone, and take one tap', async ({
  crew,
  phone,
}) => {
  await crew.link();
  const layouts = [[5], [5], [3, 2], [2, 2, 1], [1, 1, 1, 1, 1]];
  for (const counts of [...layouts, ...layouts.slice(1)]) {
    await crew.submit(await crew.addJob({ tasks: nineTasks(counts) }));
  }
  const page = await phone(crew.manager, DESK);
  await openReview(page, '101');
  expect((await reviewOrder(page)).slice(0, 3)).toEqual([
    'Photograph the devices',
    TASKS.note.title,
    'Pair the lock',
  ]);

  for (let unit = 102; unit <= 109; unit += 1) {
    await button(page, 'Approve all 9').click();
    await expect(heading(page, `Unit ${unit}`)).toBeVisible();
    await expect(button(page, `Unit ${unit - 1} approved`)).toBeVisible();
    const onDesk = unit <= 105;
    if (!onDesk) await page.setViewportSize({ width: 390, height: 844 });
    await expect(button(page, 'Approve all 9')).toBeEnabled();
    if ([102, 105, 106, 109].includes(unit)) await expectAccessible(page, `qa-review-${unit}`);
    await expectWhollyInView(tiles(page), 5);
    if (onDesk) await expectWhollyInView(page.getByRole('radiogroup', { name: /^Verdict on / }), 9);
  }
});

test('one gallery runs through the unit, by swipe, keys and wheel, and loads only what is near', async ({
  crew,
  phone,
}) => {
  const photos = (title, count) => ({
    ...TASKS.photo,
    title,
    config: { minPhotos: count, maxPhotos: count },
  });
  const hub = { ...photos('The hub', 1), instructions: 'Show its three lights' };
  await crew.submit(await crew.addJob({ tasks: [photos('The lock', 29), TASKS.note, hub] }));
  const page = await phone(crew.manager, DESK);
  const loaded = { thumbnail: new Set(), file: new Set() };
  page.on('request', (request) => loaded[request.url().split('/').at(-1)]?.add(request.url()));
  await openReview(page, '101');
  await expect(reviewed(page, 'The hub')).toContainText('Show its three lights');
  await expect.poll(() => loaded.thumbnail.size).toBe(30);
  expect(loaded.file.size).toBe(0);

  const gallery = page.getByRole('dialog');
  const box = (number) => page.getByRole('img', { name: `Photo ${number}` }).boundingBox();
  await button(page, /^View photo 27 /).click();
  await expect(page.getByRole('img', { name: 'Photo 27' })).toBeInViewport();
  await expect(gallery).toContainText(/The lockUnit 101 · Taken \w+ \d+, \d{4}, \d+:\d\d/);
  expect(loaded.file.size).toBeLessThanOrEqual(3);

  // A double tap has a time limit, so it is made while the page has nothing else to do.
  await settle(page);
  await expect.poll(() => box(27)).toMatchObject({ x: 0, width: 1280 });
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
  await page.mouse.dblclick(640, 400);
  await expect.poll(async () => (await box(27)).width).toBe(6 * 1280);

  await page.keyboard.press('ArrowRight');
  await expect.poll(() => box(28)).toMatchObject({ x: 0, width: 1280 });
  await page.mouse.move(1100, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
  await expect(text(page, '29 of 30')).toBeVisible();
  await expect.poll(() => box(29)).toMatchObject({ x: 0, width: 1280 });
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await box(29)).width).toBeGreaterThan(2000);
  await page.keyboard.press('ArrowRight');
  await expect(gallery).toContainText(/The hubUnit 101.*30 of 30.*Show its three lights/);
  await expect.poll(() => box(30)).toMatchObject({ x: 0, width: 1280 });

  await gallery.getByRole('radio', { name: 'Reject' }).click();
  await field(gallery, 'Comment').fill('No lights');
  await page.keyboard.press('ArrowLeft');
  await expect(text(page, '30 of 30')).toBeVisible();
  await expectAccessible(page, 'qa-gallery');

  const address = page.url();
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  // Playwright's own Back would wait for a navigation.
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(gallery).toBeHidden();
  await expect(field(reviewed(page, 'The hub'), 'Comment')).toHaveValue('No lights');
  expect(page.url()).toBe(address);
});

test('flagged tasks come first and each needs a verdict, and a deleted task gives no clean approval', async ({
  crew,
  server,
  phone,
}) => {
  await crew.link();
  const { installer, manager } = crew;
  const named = (task, title) => ({ ...task, title });
  const job = await crew.addJob({
    tasks: [
      named(TASKS.photo, 'Clean photo'),
      named(TASKS.checklist, 'Water heater'),
      named(TASKS.checklist, 'Wiring'),
      named(TASKS.pairing, 'Lock'),
      named(TASKS.photo, 'From June'),
      named(TASKS.photo, 'Borrowed'),
      named(TASKS.note, 'Handover'),
      named(TASKS.pairing, 'Thermostat'),
    ],
  });
  const [, heater, wiring, lock, june, borrowed, note, thermostat] = job.tasks;
  const other = await crew.addJob({ unitLabel: '7', tasks: [TASKS.photo] });
  const twin = await testJpeg();
  const pair = (serial) => pairDevice(installer, lock, serial, () => server.clock.advance(STAND_IN_JOIN_MS));
  const sendBack = ({ id }, reviewRound) =>
    manager.call('POST /tasks/:id/send-back', { id, body: { comment: 'Try another', reviewRound } });

  await manager.call('POST /tasks/:id/waive', {
    id: heater.id,
    body: { reason: 'There is none', reviewRound: 0 },
  });
  await installer.call('POST /troubleshoot-logs', {
    body: { id: randomUUID(), taskId: wiring.id, guideId: 'general', stepsTried: [], outcome: 'unresolved' },
  });
  await addPhoto(installer, june, await testJpeg(), { takenAt: '2025-06-10T15:00:00Z' });
  for (const task of [other.tasks[0], borrowed]) await addPhoto(installer, task, twin);
  await editTask(installer, thermostat, { status: 'blocked', blockReason: 'No C wire' });
  await manager.call('PATCH /jobs/:id', {
    id: job.id,
    body: { tasks: job.tasks.slice(0, -1), confirmed: true },
  });
  await pair('LK-1111');
  await sendBack(lock, 0);
  await pair('LK-2222');
  await crew.submit(job);

  const page = await phone(manager);
  await openReview(page, '101');
  await expect(reviewed(page, 'Lock')).toContainText(
    /Device replaced.*Try another.*Before.*LK-1111.*After.*LK-2222/,
  );
  expect(await reviewOrder(page)).toEqual([
    'Water heater',
    'Wiring',
    'Lock',
    'From June',
    'Borrowed',
    'Clean photo',
    'Handover',
  ]);
  await expect(reviewed(page, 'Water heater')).toContainText('WaivedMia Manager: There is none');
  await expect(reviewed(page, 'Wiring')).toContainText('Unresolved');
  await expect(reviewed(page, 'From June')).toContainText('Old photo');
  await expect(reviewed(page, 'Borrowed')).toContainText(`Also used for “${TASKS.photo.title}” in Unit 7.`);
  await expect(page.getByRole('region', { name: 'Exceptions' })).toContainText(
    /Was blocked · Thermostat · Ian Installer: No C wire.*Task deleted: Thermostat/,
  );
  await expect(button(page, '6 flagged tasks left')).toBeDisabled();
  await expectAccessible(page, 'qa-flags');

  for (const title of ['Water heater', 'Wiring', 'Lock', 'From June', 'Borrowed', 'Handover']) {
    await verdict(page, title, 'Approve').click();
  }
  await expect(button(page, '1 flagged task left')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I have seen this' }).click();
  await expect(button(page, 'Approve all 7')).toBeEnabled();

  await test.step('a request to redo takes back an approval given before it, and can be declined', async () => {
    await installer.call('POST /tasks/:id/ask-redo', {
      id: note.id,
      body: { id: randomUUID(), reviewRound: 1, updatedAt: LATEST, reason: 'Wrong closet' },
    });
    await expect(reviewed(page, 'Handover')).toContainText('Redo askedWrong closet');
    await expect(verdict(page, 'Handover', 'Approve')).not.toBeChecked();
    await expect(button(page, '1 flagged task left')).toBeDisabled();
    await button(page, 'Decline the request').click();
    await field(page.getByRole('dialog'), 'Comment').fill('It is the right one');
    await button(page.getByRole('dialog'), 'Decline').click();
  });

  await verdict(page, 'Water heater', 'Reject').click();
  await field(page, 'Comment').fill('It is in the basement');
  await button(page, 'Approve 6, send back 1').click();
  await expect(text(page, 'Unit 101 sent back')).toBeVisible();
  const { tasks } = await manager.call('GET /jobs/:id', { id: job.id });
  expect([tasks[1], tasks[6]]).toMatchObject([{ status: 'rejected', waiver: null }, { redoRequest: null }]);
});
