import { editTask } from '../server/src/client/actions';
import { TASKS } from '../server/src/testing/crew';
import { addPhoto, button, field, heading, jobCard, openSection, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { reload, settle } from './support/network';
import { DESK, holdRequests, openReview, rejectTask, reviewed, reviewOrder, verdict } from './support/qa';

const [CHECKLIST, PHOTO, NOTE] = [TASKS.checklist.title, TASKS.photo.title, TASKS.note.title];
const loadedPhotos = (scope) =>
  scope.locator('img').evaluateAll((all) => all.filter((img) => img.naturalWidth > 0).length);

test('Acceptance check 9: QA rejection', async ({ crew, phone }) => {
  const job = await crew.submit(await crew.addJob({ tasks: [TASKS.checklist, TASKS.note] }));
  const manager = await phone(crew.manager);
  await openReview(manager, '101');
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

test('three rounds of review reach both roles without a reload, and each opens on its evidence', async ({
  crew,
  phone,
}) => {
  await crew.link();
  const onePhoto = { ...TASKS.photo, config: { minPhotos: 1, maxPhotos: 1 } };
  const job = await crew.addJob({
    tasks: [TASKS.checklist, TASKS.pairing, onePhoto, TASKS.note, TASKS.moveIn],
  });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  const history = installer.getByRole('region', { name: 'History' });
  await openSection(manager, 'QA Queue');
  await expect(text(manager, 'Nothing to review')).toBeVisible();
  await crew.submit(job);

  await test.step('round 1 sends back a photo from the gallery, the pairing and the note', async () => {
    await expect(jobCard(manager, '101')).toContainText('Ian Installer');
    await expectAccessible(manager, 'qa-queue');
    await jobCard(manager, '101').click();
    await button(manager, /^Pair the lock.*Serial SN-/).click();
    await expect(reviewed(manager, TASKS.pairing.title)).toContainText(
      /Device id .*Demo platform.*Finished by Ian Installer/,
    );
    const gallery = manager.getByRole('dialog');
    await button(manager, /^View photo 1 /).click();
    await gallery.getByRole('checkbox', { name: 'Wrong photo' }).click();
    await button(gallery, 'Photo is unclear').click();
    await expectAccessible(manager, 'qa-gallery-rejecting');
    await button(gallery, 'Close').click();
    await expect(verdict(manager, PHOTO, 'Reject')).toBeChecked();
    await rejectTask(manager, NOTE, 'Say where the hub is');
    await rejectTask(manager, TASKS.pairing.title, 'The bolt sticks');
    await expectAccessible(manager, 'qa-rejecting');
    await button(manager, 'Approve 1, send back 3').click();
    await expect(text(manager, 'Ian Installer sees the comments on Today.')).toBeVisible();
    await button(manager, 'Back to the queue').click();

    await expect(jobCard(installer, '101')).toContainText('Rejected');
    await jobCard(installer, '101').click();
    await expectAccessible(installer, 'job-rejected');
    await taskRow(installer, TASKS.pairing.title).click();
    await field(installer, 'What you fixed').fill('Filed the strike plate');
    await button(installer, 'Done').click();
    await expect(text(installer, 'Photo is unclear')).toBeVisible();
    await expect(text(installer, 'Marked wrong')).toBeVisible();
    await button(installer, 'Remove photo 1').click();
    await button(installer, 'Remove photo').click();
    await addPhoto(installer);
    await expect(text(installer, 'Uploaded')).toBeVisible();
    await expectAccessible(installer, 'rework-task');
    await button(installer, 'Done').click();
    await field(installer, 'Note').fill('Hub is in the hall closet');
    await button(installer, 'Done').click();
    await button(installer, 'Submit for QA').click();
    await button(installer, 'Back').click();
  });

  await test.step('round 2 shows before and after, and sends back the pairing and a task approved earlier', async () => {
    await expect(jobCard(manager, '101')).toContainText('Reworked');
    await jobCard(manager, '101').click();
    await expect(reviewed(manager, NOTE)).toContainText(
      /Say where the hub is.*BeforeAll in order.*AfterHub is in the hall closet/,
    );
    expect(await reviewOrder(manager)).toEqual([PHOTO, NOTE, TASKS.pairing.title]);
    await expect.poll(() => loadedPhotos(reviewed(manager, PHOTO))).toBe(2);
    await expectAccessible(manager, 'qa-second-round');
    await button(manager, '1 task approved earlier').click();
    await expect(verdict(manager, CHECKLIST, 'Approve')).toBeChecked();
    await rejectTask(manager, CHECKLIST, 'The door sticks');
    await rejectTask(manager, TASKS.pairing.title, 'It still sticks');
    await button(manager, 'Approve 2, send back 2').click();
    await button(manager, 'Back to the queue').click();

    await expect(history).toContainText('It still sticks');
    await taskRow(installer, CHECKLIST).click();
    await button(installer, 'Done').click();
    await expect(field(installer, 'What you fixed')).toHaveValue('');
    await field(installer, 'What you fixed').fill('Moved the strike plate');
    await button(installer, 'Done').click();
    await button(installer, 'Submit for QA').click();
    await button(installer, 'Back').click();
  });

  await test.step('round 3 approves, once the checklist that is no different has its own verdict', async () => {
    await jobCard(manager, '101').click();
    await expect(reviewed(manager, CHECKLIST)).toContainText('Nothing changed');
    await verdict(manager, CHECKLIST, 'Approve').click();
    await button(manager, 'Approve all 4').click();
    await expect(text(manager, 'Unit 101 approved')).toBeVisible();
    await expectAccessible(manager, 'qa-result');
    await expect(button(installer, 'Move in resident')).toBeEnabled();
  });

  await test.step('the installer opens round 1, with the photo that is gone since', async () => {
    await expect(history).toContainText(
      /Round 3ApprovedMia Manager · \w+ \d+, \d{4}.*Round 2Rejected.*The door sticks.*Round 1Rejected/,
    );
    await button(history, /^Round 1/).click();
    await expect(reviewed(installer, NOTE)).toContainText(/Rejected.*All in order.*Say where the hub is/);
    await expect(reviewed(installer, PHOTO)).toContainText('Marked wrong');
    await expect.poll(() => loadedPhotos(reviewed(installer, PHOTO))).toBe(1);
    await expect(installer.getByRole('radio')).toHaveCount(0);
    await expectAccessible(installer, 'qa-round');
  });
});

test('a decision opens the next unit of the filtered queue, and the line back to it undoes an approval', async ({
  crew,
  phone,
}) => {
  const project = await crew.addProject('Birch House');
  const submit = async (unitLabel, options = { project }) =>
    crew.submit(await crew.addJob({ unitLabel, tasks: [TASKS.photo], ...options }));
  const jobs = [await submit('9'), await submit('2'), await submit('70', {}), await submit('4')];
  const statuses = () =>
    Promise.all(jobs.map(async ({ id }) => (await crew.manager.call('GET /jobs/:id', { id })).status));
  const { tasks } = await crew.addJob({ unitLabel: '5', project });
  await editTask(crew.installer, tasks[0], { status: 'blocked', blockReason: 'No key' });

  const page = await phone(crew.manager, DESK);
  const queue = button(page, /^Unit \d+ ?(Submitted|Reworked)/);
  await openSection(page, 'QA Queue');
  await expect(queue).toHaveText([/^Unit 9/, /^Unit 2/, /^Unit 70/, /^Unit 4/]);
  await page.getByRole('radio', { name: 'Birch House' }).click();
  await jobCard(page, '2').click();
  await expect(heading(page, 'Unit 2')).toBeVisible();
  await reload(page);
  await expect(queue).toHaveText([/^Unit 9/, /^Unit 2/, /^Unit 4/]);

  await test.step('a double tap approves one unit, and the next needs nothing more from the server', async () => {
    await expect.poll(() => loadedPhotos(page)).toBe(2);
    await settle(page);
    const release = await holdRequests(page, new RegExp(`${jobs[3].id}|/photos/`));
    await expect(button(page, 'Approve job')).toBeEnabled();
    const { x, y } = await button(page, 'Approve job').boundingBox();
    // The second tap lands the moment that the next unit appears, however long that takes.
    await page.evaluate(
      (spot) => {
        const observer = new MutationObserver(() => {
          const next = [...document.querySelectorAll('h2')].find((each) => each.textContent === 'Unit 4');
          if (next.closest('[aria-hidden=true]')) return;
          observer.disconnect();
          document.elementFromPoint(...spot).click();
        });
        observer.observe(document.body, { attributes: true, subtree: true });
      },
      [x + 30, y + 20],
    );
    await page.mouse.click(x + 30, y + 20);
    await expect(heading(page, 'Unit 4')).toBeVisible();
    await expect(button(page, 'Approve job')).toBeEnabled();
    await expect(page).toHaveURL(new RegExp(jobs[3].id));
    release();
    await expect(queue).toHaveText([/^Unit 9/, /^Unit 4/]);
    expect(await statuses()).toEqual(['submitted', 'completed', 'submitted', 'submitted']);
    await expectAccessible(page, 'qa-next-unit');
  });

  await button(page, 'Undo').click();
  await field(page, 'Comment').fill('Approved by mistake');
  await button(page.getByRole('dialog'), 'Send back').click();
  await expect(button(page, 'Unit 2 sent back')).toBeVisible();

  await test.step('after the last unit comes the first', async () => {
    await button(page, 'Approve job').click();
    await expect(heading(page, 'Unit 9')).toBeVisible();
    await button(page, 'Unit 4 approved').click();
    await expect(text(page, 'The job is completed.')).toBeVisible();
    await button(page, 'Next job').click();
    await expect(heading(page, 'Unit 9')).toBeVisible();
    expect(await statuses()).toEqual(['submitted', 'rejected', 'submitted', 'completed']);
  });

  await page.getByRole('tab', { name: 'Blocked (1)' }).click();
  await expect(text(page, /No key/)).toBeVisible();
});
