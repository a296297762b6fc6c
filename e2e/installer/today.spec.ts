import { editTask } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { goOffline, goOnline, skipAhead } from '../support/network';

test.use({ expectedErrors: FAILED_REQUESTS });

test('Today leads with what needs doing, takes a hold offline, and keeps unsent work past midnight', async ({
  crew,
  phone,
}) => {
  const tasks = [TASKS.note, TASKS.moveIn];
  await crew.submit(await crew.addJob({ unitLabel: '1', tasks }));
  await crew.review(await crew.submit(await crew.addJob({ unitLabel: '2', tasks })));
  const held = await crew.addJob({ unitLabel: '3', notes: 'Knock twice.\nThe dog is friendly.' });
  const blocked = await crew.addJob({ unitLabel: '4' });
  await editTask(crew.installer, blocked.tasks[0], { status: 'blocked', blockReason: 'No power' });
  const rejected = await crew.submit(await crew.addJob({ unitLabel: '5' }));
  await crew.review(rejected, { [rejected.tasks[0].id]: 'Say which outlet' });
  await crew.finishTasks(await crew.addJob({ unitLabel: '6' }));

  const page = await phone(crew.installer, { movableClock: true });
  await expect(button(page, /^Unit/)).toHaveText([
    /^Unit 5Rejected/,
    /^Unit 3Scheduled.*Knock twice.0 of 1/,
    /^Unit 4BlockedIn progress/,
    /^Unit 6/,
    /^Unit 2Approved.*Only the move-in is left/,
    /^Unit 1Submitted.*Only the move-in is left/,
  ]);
  const isWarm = async (words: string) => {
    const [red, , blue] = (await text(page, words).evaluate((tag) => getComputedStyle(tag).color)).match(
      /\d+/g,
    )!;
    return Number(red) > Number(blue);
  };
  expect([await isWarm('Blocked'), await isWarm('Approved')]).toEqual([true, false]);
  await expect(heading(page, 'The crew today')).toBeHidden();

  await goOffline(page);
  await jobCard(page, '3').dblclick();
  await expect(button(page, 'Start job')).toBeVisible();
  await button(page, 'Can’t do this unit').click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await field(page, 'Note').fill('Tried twice');
  await expectAccessible(page, 'hold-sheet');
  await button(page, 'Put on hold').click();
  await expect(jobCard(page, '3')).toContainText('On holdScheduled');
  await expectAccessible(page, 'today-states');
  await jobCard(page, '3').click();
  await expect(text(page, 'Why it is on hold')).toBeVisible();
  await expectAccessible(page, 'job-on-hold');
  await button(page, 'Back').click();

  await jobCard(page, '6').click();
  await button(page, 'Submit for QA').click();
  await expect(button(page, 'Next: Unit 5')).toBeVisible();
  await expectAccessible(page, 'job-submitted');
  await button(page, 'Back').click();
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 86_400_000);
  await skipAhead(page, 5_000);
  await expect(text(page, 'No jobs scheduled today')).toBeVisible();
  await expect(jobCard(page, '6')).toContainText('Waiting to send');
  await expect(jobCard(page, '1')).toBeHidden();
  await goOnline(page);
  await expect
    .poll(() => crew.manager.call('GET /jobs/:id', { id: held.id }))
    .toMatchObject({ status: 'scheduled', hold: { reason: 'Nobody home: Tried twice' } });
});

test('a manager’s Today has the crew’s day below their own, a folding row for each installer', async ({
  crew,
  phone,
}) => {
  const bea = await crew.addMember('installer', 'Bea Brown');
  await crew.submit(await crew.addJob({ unitLabel: '2' }));
  const open = await crew.addJob({ unitLabel: '3' });
  await crew.addJob({ unitLabel: '4', assignee: bea });
  await crew.addJob({ unitLabel: '5', assignee: bea, scheduledDate: crew.date(1) });
  const page = await phone(crew.manager);
  const day = page.getByRole('region', { name: 'The crew today' });
  await expect(day.getByRole('button')).toHaveText([
    /Bea Brown\s0 of 1 unit done/,
    /Ian Installer\s1 of 2 units done/,
  ]);
  await expect(text(page, 'Tasks left')).toBeHidden();
  await crew.addJob({ unitLabel: '1', assignee: crew.manager });
  await expect(page.getByRole('group', { name: 'Tasks left: 1' })).toBeVisible();
  await button(day, /^Ian/).click();
  await expect(button(page, /^Unit/)).toHaveText([/^Unit 1/, /^Unit 3/, /^Unit 2Submitted/]);

  await editTask(crew.installer, open.tasks[0], { status: 'blocked', blockReason: 'No power' });
  await expect(button(day, /^Ian/)).toContainText('1 held up');
  await expectAccessible(page, 'today-crew');
  await jobCard(page, '3').click();
  await expect(button(page, `Waive: ${TASKS.note.title}`)).toBeVisible();
});
