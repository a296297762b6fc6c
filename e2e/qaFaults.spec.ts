import { editTask } from '../server/src/client/actions';
import { TASKS } from '../server/src/testing/crew';
import { button, field, heading, openSection, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { reload, visit } from './support/network';
import { openApp } from './support/phone';
import { holdRequests, openReview, rejectTask, reviewed, verdict } from './support/qa';

const [CHECKLIST, PHOTO, NOTE] = [TASKS.checklist.title, TASKS.photo.title, TASKS.note.title];
const GAS = 'Gas smell, do not move in';

test.use({ expectedErrors: FAILED_REQUESTS });

const submitted = async (crew, options = {}) =>
  crew.submit(await crew.addJob({ tasks: [TASKS.checklist, TASKS.note], ...options }), options.assignee);
const read = (crew, { id }) => crew.manager.call('GET /jobs/:id', { id });

const fail = (route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'It went wrong' } });

test('evidence that fails or is slow to load is said to, and holds the decision until Retry brings it', async ({
  crew,
  phone,
}) => {
  const job = await submitted(crew, { tasks: [TASKS.photo] });
  await crew.review(job, { [job.tasks[0].id]: 'Blurred' });
  await crew.installer.call('DELETE /photos/:id', { id: job.tasks[0].photos[0].id });
  await crew.submit(job);
  const page = await phone(crew.manager);
  const evidence = /\/(thumbnail|file|reviews)$/;
  await page.route(evidence, fail);
  await openReview(page, '101');
  await expect(page.getByRole('alert')).toContainText('The evidence from before the rework did not load.');
  await expect(reviewed(page, PHOTO)).toContainText('Not loaded');
  await expect(text(page, `The evidence of “${PHOTO}” did not load.`)).toBeVisible();
  await expect(button(page, 'Approve job')).toBeDisabled();
  await expectAccessible(page, 'qa-not-loaded');

  await button(page, /^View photo 1 /).click();
  const gallery = page.getByRole('dialog');
  await expect(text(gallery, 'This photo did not load.')).toBeVisible();
  await page.unroute(evidence);
  await page.route('**/thumbnail', fail);
  await button(gallery, 'Retry').click();
  await expect(gallery.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await button(gallery, 'Close').click();

  await button(page, 'Retry').click();
  await expect(reviewed(page, PHOTO)).toContainText('BeforeNot loadedAfterNot loaded');
  await expect(page.getByRole('alert')).toContainText('Some photos did not load.');
  const release = await holdRequests(page, '**/thumbnail');
  await button(page, 'Retry').click();
  await expect(text(page, 'Loading the evidence…')).toBeVisible();
  await expect(button(page, 'Approve job')).toBeDisabled();
  release();
  await button(page, 'Approve job').click();
  await expect(text(page, 'Unit 101 approved')).toBeVisible();
});

test('drafts survive another tab, a reload and a failed request, and are locked while they are sent', async ({
  crew,
  phone,
}) => {
  const [first, second] = [await submitted(crew), await submitted(crew)];
  const page = await phone(crew.manager);
  const tab = await openApp(page.context(), undefined, {});
  await openReview(page, '101');
  await openReview(tab, '102');
  await rejectTask(page, NOTE, 'x'.repeat(984));
  await expect(button(page, 'Add more detail')).toBeVisible();
  await field(page, 'Comment').fill('x'.repeat(985));
  await expect(button(page, 'Add more detail')).toBeHidden();
  await field(page, 'Comment').fill('Too short');
  await rejectTask(tab, CHECKLIST, 'The door sticks');
  await reload(page);
  await reload(tab);
  await expect(field(page, 'Comment')).toHaveValue('Too short');
  await expect(field(tab, 'Comment')).toHaveValue('The door sticks');

  await test.step('two tabs on one unit share its draft', async () => {
    await openReview(tab, '101');
    await verdict(tab, CHECKLIST, 'Approve').click();
    await expect(verdict(page, CHECKLIST, 'Approve')).toBeChecked();
    await tab.close();
  });

  await page.route('**/review', fail, { times: 1 });
  await button(page, 'Approve 1, send back 1').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(field(page, 'Comment')).toHaveValue('Too short');

  const release = await holdRequests(page, `**/${first.id}/review`);
  await button(page, 'Approve 1, send back 1').click();
  await expect(field(page, 'Comment')).not.toBeEditable();
  await expect(verdict(page, CHECKLIST, 'Reject')).toBeDisabled();
  await verdict(page, CHECKLIST, 'Reject').dispatchEvent('click');
  await expect(verdict(page, CHECKLIST, 'Approve')).toBeChecked();
  release();
  await expect(heading(page, 'Unit 102')).toBeVisible();

  await test.step('a decision whose reply was lost counts as sent', async () => {
    await page.route('**/review', (route) => route.fetch().then(() => fail(route)));
    await button(page, 'Approve 1, send back 1').click();
    await expect(text(page, 'Unit 102 sent back')).toBeVisible();
    expect((await read(crew, second)).reviews).toHaveLength(1);
    const drafts = () => Object.keys(localStorage).filter((key) => key.startsWith('verdicts'));
    await expect.poll(() => page.evaluate(drafts)).toEqual([]);
  });
});

test('Two managers: whoever comes second keeps their comments, and can send those tasks back', async ({
  crew,
  phone,
}) => {
  const jobs = [await submitted(crew), await submitted(crew), await submitted(crew)];
  const [mia, ada] = await Promise.all([phone(crew.manager), phone(crew.admin)]);
  await Promise.all([openReview(mia, '101'), openReview(ada, '101')]);

  await test.step('both tap, and the approval arrives first', async () => {
    await rejectTask(ada, NOTE, GAS);
    await rejectTask(ada, CHECKLIST, 'No power');
    const release = await holdRequests(ada, '**/review');
    await button(ada, 'Send back 2').click();
    await button(mia, 'Approve all 2').click();
    await expect(button(mia, 'Unit 101 approved')).toBeVisible();
    release();
    await expect(text(ada, 'Mia Manager already approved Unit 101')).toBeVisible();
    await expect(text(ada, GAS)).toBeVisible();
    await expectAccessible(ada, 'qa-unsent');
    await button(ada, 'Send these 2 tasks back').click();
    await expect(button(mia, 'Unit 101 sent back')).toBeVisible();
    await expect(text(ada, 'Your comments were not sent')).toBeHidden();
    expect(await read(crew, jobs[0])).toMatchObject({
      status: 'rejected',
      reviews: [{ reviewerName: 'Mia Manager' }],
      tasks: [{ qaComment: 'No power' }, { qaComment: GAS }],
    });
  });

  await test.step('a refused approval never reads as a success, even when it was the same manager', async () => {
    const rejection = { [jobs[1].tasks[1].id]: 'Say more' };
    await mia.route('**/review', (route) => crew.review(jobs[1], rejection).then(() => route.continue()), {
      times: 1,
    });
    await button(mia, 'Approve all 2').click();
    await expect(text(mia, 'You already sent back Unit 102')).toBeVisible();
    await expect(text(mia, 'Your decision was not recorded.')).toBeVisible();
    await crew.submit(jobs[1]);
    await expect(text(mia, /submitted again since you opened it/)).toBeVisible();
  });

  await test.step('a draft left behind is pointed out, and does not become the next round’s', async () => {
    const [, note] = jobs[2].tasks;
    await openReview(ada, '103');
    await rejectTask(ada, NOTE, GAS);
    await openSection(ada, 'QA Queue');
    await crew.review(jobs[2], { [note.id]: 'Say more' });
    await button(ada, '1 comment not sent on Unit 103').click();
    await expect(text(ada, /This task is being redone already/)).toBeVisible();

    await editTask(crew.installer, note, { reviewRound: 1, status: 'done', result: { text: 'More' } });
    await crew.submit(jobs[2]);
    await expect(text(ada, 'Use or discard your earlier comments first.')).toBeVisible();
    await expect(verdict(ada, NOTE, 'Reject')).not.toBeChecked();
    await button(ada, `Reject with this comment: ${NOTE}`).click();
    await button(ada, 'Approve 1, send back 1').click();
    await expect(button(ada, 'Unit 103 sent back')).toBeVisible();
    expect((await read(crew, jobs[2])).tasks[1].qaComment).toBe(GAS);
  });
});

test('sending back a removed installer’s unit asks who takes it, in a review or after one', async ({
  crew,
  phone,
}) => {
  const leaver = await crew.addMember('installer');
  await submitted(crew, { assignee: leaver });
  const completed = await crew.review(await submitted(crew, { assignee: leaver }));
  await crew.admin.call('DELETE /members/:id', { id: leaver.id });
  const page = await phone(crew.manager);
  await openReview(page, '101');
  await rejectTask(page, NOTE, 'Say more');
  await expect(button(page, 'Approve 1, send back 1')).toBeDisabled();
  await expectAccessible(page, 'qa-no-installer');
  await button(page, /^Who takes this unit/).click();
  await page.getByRole('radio', { name: 'Mia Manager' }).click();
  await button(page, 'Approve 1, send back 1').click();
  await expect(text(page, 'Mia Manager sees the comments on Today.')).toBeVisible();

  const sheet = page.getByRole('dialog');
  await visit(page, `/jobs/${completed.id}`);
  await button(page, `Send back: ${NOTE}`).click();
  await field(sheet, 'Comment').fill('Say more');
  await expect(text(sheet, 'Its installer has left the team.')).toBeVisible();
  await button(sheet, 'Send back').click();
  await expect(sheet.getByRole('alert')).toHaveText('Choose who takes this unit');
  await expectAccessible(page, 'send-back-no-installer');
  await button(page, /^Who takes this unit/).click();
  await page.getByRole('radio', { name: 'Mia Manager' }).click();
  await button(sheet, 'Send back').click();
  await expect(sheet).toBeHidden();
  await openSection(page, 'Today');
  await expect(button(page, /^Unit/)).toHaveText([/^Unit 101Rejected/, /^Unit 102Rejected/]);
});
