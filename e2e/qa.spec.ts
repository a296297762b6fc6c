import { editTask } from '../server/src/client/actions';
import { TASKS } from '../server/src/testing/crew';
import { addPhoto, button, field, heading, jobCard, openSection, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { reload } from './support/network';
import { rejectTask, reviewed, verdict } from './support/qa';

const [CHECKLIST, PHOTO, NOTE] = [TASKS.checklist.title, TASKS.photo.title, TASKS.note.title];
const titles = (page) => page.getByRole('heading', { level: 3 });

test('Acceptance check 9: QA rejection', async ({ crew, phone }) => {
  const job = await crew.submit(await crew.addJob({ tasks: [TASKS.checklist, TASKS.note] }));
  const manager = await phone(crew.manager);
  await openSection(manager, 'QA Queue');
  await jobCard(manager, '101').click();
  await verdict(manager, NOTE, 'Reject').click();
  await expect(button(manager, 'Approve 1, send back 1')).toBeDisabled();
  await expect(text(manager, `Say what to redo in “${NOTE}”`)).toBeVisible();
  await field(manager, 'Comment').fill('Say where the hub is');
  await button(manager, 'Approve 1, send back 1').click();
  await expect(text(manager, 'Unit 101 sent back')).toBeVisible();

  const { status, tasks } = await crew.manager.call('GET /jobs/:id', { id: job.id });
  expect([status, ...tasks.map((task) => task.status)]).toEqual(['rejected', 'done', 'rejected']);
  const installer = await phone(crew.installer);
  await jobCard(installer, '101').click();
  await expect(taskRow(installer, NOTE)).toHaveText(`${NOTE}RejectedSay where the hub is`);
});

test('three rounds of review reach both roles without a reload', async ({ crew, phone }) => {
  await crew.link();
  const onePhoto = { ...TASKS.photo, config: { minPhotos: 1, maxPhotos: 1 } };
  const job = await crew.addJob({
    tasks: [TASKS.checklist, TASKS.pairing, onePhoto, TASKS.note, TASKS.moveIn],
  });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await openSection(manager, 'QA Queue');
  await expect(text(manager, 'Nothing to review')).toBeVisible();
  await crew.submit(job);

  await test.step('round 1 sends back the photo and the note', async () => {
    await expect(jobCard(manager, '101')).toContainText('Ian Installer');
    await expectAccessible(manager, 'qa-queue');
    await jobCard(manager, '101').click();
    await expect(button(manager, 'Approve all 4')).toBeVisible();
    await expect(reviewed(manager, TASKS.pairing.title)).toContainText(
      /Finished by Ian Installer.*Serial SN-.*Demo platform/,
    );
    await expectAccessible(manager, 'qa-review');
    await verdict(manager, PHOTO, 'Reject').click();
    await button(manager, 'Photo is unclear').click();
    await expectAccessible(manager, 'qa-rejecting');
    await rejectTask(manager, NOTE, 'Say where the hub is');
    await button(manager, 'Approve 2, send back 2').click();
    await button(manager, 'Back to the queue').click();

    await expect(jobCard(installer, '101')).toContainText('Rejected');
    await jobCard(installer, '101').click();
    await expect(button(installer, /Rejected|Done/)).toHaveText([
      /Photo is unclear/,
      /Say where the hub is/,
      /Done/,
      /Done/,
    ]);
    await expectAccessible(installer, 'job-rejected');
    await taskRow(installer, CHECKLIST).click();
    await expect(installer.getByRole('checkbox').first()).toBeDisabled();
    await button(installer, 'Next task').click();
    await expect(text(installer, 'Photo is unclear')).toBeVisible();
    await button(installer, 'Remove photo 1').click();
    await button(installer, 'Remove photo').click();
    await addPhoto(installer);
    await expect(text(installer, 'Uploaded')).toBeVisible();
    await expectAccessible(installer, 'rework-task');
    await button(installer, 'Done').click();
    await field(installer, 'Note').fill('Hub is in the hall closet');
    await button(installer, 'Done').click();
    await button(installer, 'Submit for QA').click();
    await button(installer, 'Back to Today').click();
  });

  await test.step('round 2 accepts the rework but sends back a task approved earlier', async () => {
    await expect(jobCard(manager, '101')).toContainText('Resubmitted');
    await jobCard(manager, '101').click();
    await expect(titles(manager)).toHaveText([PHOTO, NOTE]);
    await expect(reviewed(manager, NOTE)).toContainText(
      /Say where the hub is.*BeforeAll in order.*AfterHub is in the hall closet/,
    );
    const thumbnails = reviewed(manager, PHOTO).locator('img');
    await expect
      .poll(() => thumbnails.evaluateAll((all) => all.map((img) => img.naturalWidth > 0)))
      .toEqual([true, true]);
    await expectAccessible(manager, 'qa-second-round');
    await button(manager, '2 tasks approved earlier').click();
    await expect(verdict(manager, CHECKLIST, 'Approve')).toBeChecked();
    await rejectTask(manager, CHECKLIST, 'The door sticks');
    await button(manager, 'Approve 3, send back 1').click();
    await button(manager, 'Back to the queue').click();

    await expect(jobCard(installer, '101')).toContainText('Rejected');
    await jobCard(installer, '101').click();
    await button(installer, 'Continue').click();
    await expect(text(installer, 'The door sticks')).toBeVisible();
    await button(installer, 'Done').click();
    await button(installer, 'Submit for QA').click();
    await button(installer, 'Back').click();
    await expect(button(installer, 'Waiting for QA')).toBeDisabled();
  });

  await test.step('round 3 approves', async () => {
    await jobCard(manager, '101').click();
    await expect(titles(manager)).toHaveText([CHECKLIST]);
    await button(manager, 'Approve all 4').click();
    await expect(text(manager, 'Unit 101 approved')).toBeVisible();
    await expectAccessible(manager, 'qa-result');
    await expect(button(installer, 'Move in resident')).toBeEnabled();
    await button(manager, 'Open this job').click();
    for (const page of [installer, manager]) {
      await expect(page.getByRole('region', { name: 'QA history' })).toContainText(
        /Round 3ApprovedMia Manager.*Round 2Rejected.*The door sticks.*Round 1Rejected.*Photo is unclear/,
      );
    }
  });
});

test('the queue is oldest first, filters by property, lists blockers apart, and a double tap approves one unit', async ({
  crew,
  phone,
}) => {
  const project = await crew.addProject('Birch House');
  await crew.submit(await crew.addJob({ unitLabel: '9' }));
  const second = await crew.submit(await crew.addJob({ unitLabel: '1', project }));
  const { tasks } = await crew.addJob({ unitLabel: '5' });
  await editTask(crew.installer, tasks[0], { reviewRound: 0, status: 'blocked', blockReason: 'No key' });

  const page = await phone(crew.manager, { viewport: { width: 768, height: 900 } });
  await expect(button(page.getByRole('navigation'), /^QA Queue/)).toHaveText('QA Queue2');
  await openSection(page, 'QA Queue');
  await expect(button(page, /^Unit/)).toHaveText([/^Unit 9/, /^Unit 1/]);
  await page.getByRole('radio', { name: 'Birch House' }).click();
  await expect(button(page, /^Unit/)).toHaveText([/^Unit 1/]);
  await page.getByRole('radio', { name: 'All properties' }).click();

  await jobCard(page, '9').click();
  await expect(heading(page, 'Unit 9')).toBeVisible();
  await expect(jobCard(page, '1')).toBeVisible();
  await expectAccessible(page, 'qa-side-by-side');
  // The second tap lands the moment that "Next job" appears, however long that takes.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const next = [...document.querySelectorAll('button')].find((each) => each.textContent === 'Next job');
      if (!next) return;
      observer.disconnect();
      next.click();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Approve job').dblclick();
  await expect(text(page, 'Unit 9 approved')).toBeVisible();
  await button(page, 'Next job').click();
  await expect(heading(page, 'Unit 1')).toBeVisible();
  expect((await crew.manager.call('GET /jobs/:id', { id: second.id })).status).toBe('submitted');

  await page.getByRole('tab', { name: 'Blocked (1)' }).click();
  await expect(jobCard(page, '5')).toContainText('No key');
  await expectAccessible(page, 'qa-blocked');
  await jobCard(page, '5').click();
  await expect(taskRow(page, NOTE)).toContainText('No key');
  await expect(button(page.getByRole('navigation'), /^QA Queue/)).toHaveText('QA Queue1');
});

test('a review of 30 photos loads thumbnails only, until one is opened', async ({ crew, phone }) => {
  await crew.submit(
    await crew.addJob({ tasks: [{ ...TASKS.photo, config: { minPhotos: 30, maxPhotos: 30 } }] }),
  );
  const page = await phone(crew.manager);
  const loaded = { thumbnail: new Set(), file: new Set() };
  page.on('request', (request) => loaded[request.url().split('/').at(-1)]?.add(request.url()));
  await openSection(page, 'QA Queue');
  await jobCard(page, '101').click();
  await expect.poll(() => loaded.thumbnail.size).toBe(30);
  expect(loaded.file.size).toBe(0);

  await button(page, /^View photo 5 /).click();
  const photo = page.getByRole('img', { name: 'Photo 5' });
  await expect(photo).toBeInViewport();
  expect(loaded.file.size).toBeLessThanOrEqual(3);

  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 8 });
  await page.mouse.up();
  await expect(text(page, '6 of 30')).toBeVisible();
  const box = () => page.getByRole('img', { name: 'Photo 6' }).boundingBox();
  // The viewer takes no tap until the photo has slid into place.
  await expect.poll(box).toMatchObject({ x: 0, width: 390 });
  await page.mouse.dblclick(195, 420);
  await expect.poll(async () => (await box()).width).toBeGreaterThan(600);
});

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  test('verdicts survive leaving and a failed request, and a second manager is told who decided', async ({
    crew,
    phone,
  }) => {
    const job = await crew.submit(await crew.addJob({ tasks: [TASKS.checklist, TASKS.note] }));
    const page = await phone(crew.admin);
    await openSection(page, 'QA Queue');
    await jobCard(page, '101').click();
    await rejectTask(page, NOTE, 'Too short');
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/qa');
    await reload(page);
    await jobCard(page, '101').click();
    await expect(field(page, 'Comment')).toHaveValue('Too short');

    await page.route('**/review', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await button(page, 'Approve 1, send back 1').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(field(page, 'Comment')).toHaveValue('Too short');

    await page.route('**/review', (route) => crew.review(job).then(() => route.continue()));
    await button(page, 'Approve 1, send back 1').click();
    await expect(text(page, 'Mia Manager already approved Unit 101')).toBeVisible();
    expect((await crew.manager.call('GET /jobs/:id', { id: job.id })).reviews).toHaveLength(1);
  });
});
