import sharp from 'sharp';
import { PASSWORD, TASKS, testJpeg } from '../server/src/testing/crew';
import { addPhoto, button, field, heading, jobCard, signIn, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { reload, visit } from './support/network';

test('Acceptance check 5: Photo minimum', async ({ crew, phone }) => {
  const job = await crew.addJob({ tasks: [{ ...TASKS.photo, config: { minPhotos: 2, maxPhotos: 3 } }] });
  const page = await phone(crew.installer);
  await jobCard(page, '101').click();
  await button(page, 'Start job').click();
  await addPhoto(page);
  await expect(text(page, 'Uploaded')).toBeVisible();
  await button(page, 'Done').click();

  await expect(page.getByRole('alert')).toHaveText('Add at least 2 photos: 1 more needed');
  await expect(text(page, 'To do')).toBeVisible();
  expect((await crew.installer.call('GET /jobs/:id', { id: job.id })).tasks[0].status).toBe('todo');
  await expectAccessible(page, 'photo-task');
});

test('Acceptance check 12: Installer visibility', async ({ crew, phone }) => {
  const page = await phone(crew.installer);
  await expect(text(page, 'No jobs scheduled today')).toBeVisible();
  await expectAccessible(page, 'today-empty');
  await button(page, 'Open menu').click();
  await expect(page.getByRole('navigation').getByRole('button')).toHaveText([
    '',
    'Today',
    'Schedule',
    'Profile',
    'Sign out',
  ]);
  await expectAccessible(page, 'drawer');

  for (const path of ['/qa', '/projects', '/templates', '/no-such-page']) {
    await visit(page, path);
    await expect(heading(page, 'Today')).toBeVisible();
  }
});

test('Today puts rejections first under Needs attention, and folds units that are ready for move-in', async ({
  crew,
  phone,
}) => {
  const earlier = { scheduledDate: crew.date(-1), tasks: [TASKS.note, TASKS.moveIn] };
  await crew.addJob({ unitLabel: '10' });
  await crew.addJob({ unitLabel: '2', tasks: [TASKS.note, TASKS.checklist] });
  await crew.addJob({ unitLabel: '20', ...earlier });
  const rejected = await crew.submit(await crew.addJob({ unitLabel: '21', ...earlier }));
  await crew.review(rejected, { [rejected.tasks[0].id]: 'Say which outlet' });
  await crew.review(await crew.submit(await crew.addJob({ unitLabel: '22', ...earlier })));

  const page = await phone(crew.installer);
  await expect(button(page, /^Unit/)).toHaveText([
    /^Unit 2Scheduled.*0 of 2/,
    /^Unit 10/,
    /^Unit 21Rejected/,
    /^Unit 20/,
  ]);
  for (const name of ['Jobs: 2', 'Tasks left: 3', 'Sent back: 1'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await expectAccessible(page, 'today');
  await button(page, '1 ready for move-in').click();
  await jobCard(page, '22').click();
  await expect(button(page, 'Move in resident')).toBeEnabled();
});

test('a blocked task keeps its ticks, stops submission, and can be finished later', async ({
  crew,
  phone,
}) => {
  await crew.addJob({ tasks: [TASKS.checklist, TASKS.note], notes: 'Keys are at the front desk.' });
  const page = await phone(crew.installer);
  await jobCard(page, '101').click();
  await expect(text(page, 'Keys are at the front desk.')).toBeVisible();
  await expect(text(page, '12 Maple Street, Springfield')).toBeVisible();
  await expectAccessible(page, 'job-detail');
  await button(page, 'Start job').click();
  await page.getByRole('checkbox', { name: 'Door closes' }).click();
  await expectAccessible(page, 'checklist-task');

  await button(page, 'Mark blocked').click();
  await button(page, 'Save blocker').click();
  await expect(page.getByRole('alert')).toHaveText('Say why the task is blocked');
  await field(page, 'Reason').fill('No power on this floor');
  await expectAccessible(page, 'block-sheet');
  await button(page, 'Save blocker').click();

  await field(page, 'Note').fill('Hub is in the hall closet');
  await expect(text(page, 'Saved')).toBeVisible();
  await expect(page).toHaveURL(
    new RegExp(`${(await crew.installer.call('POST /sync', { body: {} })).jobs[0].tasks[1].id}$`),
  );
  await reload(page);
  await expect(field(page, 'Note')).toHaveValue('Hub is in the hall closet');
  await expectAccessible(page, 'note-task');
  await button(page, 'Done').click();
  await expect(button(page, 'Submit for QA')).toBeDisabled();
  await expect(text(page, /“Check the unit” is blocked/)).toBeVisible();
  await expectAccessible(page, 'runner-blocked');

  await taskRow(page, 'Check the unit').click();
  await expect(page.getByRole('checkbox', { name: 'Door closes' })).toBeChecked();
  await button(page, 'Resume').click();
  await page.getByRole('checkbox', { name: 'Power is on' }).click();
  await button(page, 'Done').dblclick();
  await expect(text(page, 'All tasks done')).toBeVisible();
  await button(page, 'Submit for QA').click();
  await expect(text(page, 'Submitted for QA')).toBeVisible();
  await expectAccessible(page, 'runner-submitted');
  await button(page, 'Back to Today').click();
  await expect(jobCard(page, '101')).toContainText('Submitted');
});

test('photos shrink to a 2048 px long edge, are never enlarged, and can be viewed and removed', async ({
  crew,
  phone,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.photo] });
  const page = await phone(crew.installer);
  await jobCard(page, '101').click();
  await button(page, 'Start job').click();
  const sizes = [
    [3000, 4000],
    [640, 480],
    [100, 100],
  ];
  for (const [index, [width, height]] of sizes.entries()) {
    await addPhoto(page, await testJpeg(width, height));
    await expect(text(page, 'Uploaded')).toHaveCount(index + 1);
  }
  await expect(button(page, 'Take photo')).toBeHidden();

  await button(page, /^View photo 2/).click();
  await button(page, 'Next photo').click();
  await expect(text(page, '3 of 3')).toBeVisible();
  await expectAccessible(page, 'photo-viewer');
  await button(page, 'Close').click();
  await button(page, 'Remove photo 3').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Take photo')).toBeVisible();

  const photos = async () => (await crew.installer.call('GET /jobs/:id', { id: job.id })).tasks[0].photos;
  await expect.poll(photos).toHaveLength(2);
  const stored = await Promise.all(
    (await photos()).map(async ({ id }) =>
      sharp(await crew.installer.call('GET /photos/:id/file', { id })).metadata(),
    ),
  );
  expect(stored.map(({ width, height }) => `${width}×${height}`)).toEqual(['1536×2048', '640×480']);
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  test('a wrong password is explained, and the email may be typed in any case', async ({ crew, phone }) => {
    const page = await phone();
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    await field(page, 'Email').fill(crew.installer.email);
    await field(page, 'Password').fill('not the password');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toHaveText(/password/i);
    await expect(field(page, 'Email')).toHaveValue(crew.installer.email);
    await expectAccessible(page, 'sign-in-error');
    await signIn(page, ` ${crew.installer.email.toUpperCase()} `, PASSWORD);
  });
});
