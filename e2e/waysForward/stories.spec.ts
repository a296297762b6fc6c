import type { Page } from '@playwright/test';
import { TASKS } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, openSection, taskRow, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/fixtures';
import { checkbox, openProject, radio } from '../support/planning';
import { openReview, reviewed, verdict } from '../support/qa';
import { openTask } from '../support/tasks';
import { moveResidentIn, pairDevice, submitUnit } from '../support/unit';
import {
  expectHistory,
  expectProjectCompleted,
  inThreeTaps,
  openBlocked,
  projectCard,
} from '../support/waysForward';

const [IAN, MIA] = ['Ian Installer', 'Mia Manager'];
const [LOCK, NOTE, MOVE_IN] = [TASKS.pairing.title, TASKS.note.title, TASKS.moveIn.title];
const sheet = (page: Page) => page.getByRole('dialog');

async function writeNote(page: Page, words: string) {
  await field(page, 'Note').fill(words);
  await button(page, 'Done').click();
}

test('a wrong lock is changed in the middle of the job', async ({ crew, phone }) => {
  await crew.link();
  const job = await crew.addJob({ tasks: [TASKS.pairing, TASKS.note] });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await openTask(installer, job, LOCK);
  await pairDevice(installer, 'LK-1111');
  await field(installer, 'Note').fill('Keys are at the desk');
  await button(installer, 'Back').click();
  await taskRow(installer, LOCK).click();
  await button(installer, 'Ask to redo').click();
  await radio(installer, 'Wrong device').click();
  await button(installer, 'Send request').click();

  await openBlocked(manager, 1);
  await inThreeTaps(manager, async () => {
    await button(manager, `Send back: ${LOCK}`).click();
    await expectAccessible(manager, 'send-back-sheet');
    await button(sheet(manager), 'Send back').click();
  });
  await expect(text(manager, 'Nothing is blocked')).toBeVisible();

  await button(installer, 'Pair again').click();
  await pairDevice(installer, 'LK-2222');
  await expect(field(installer, 'Note')).toHaveValue('Keys are at the desk');
  await button(installer, 'Done').click();
  await submitUnit(installer);

  await manager.getByRole('tab', { name: 'To review (1)' }).click();
  await jobCard(manager, '101').click();
  await expect(reviewed(manager, LOCK)).toContainText('LK-2222 took the place of LK-1111');
  await verdict(manager, LOCK, 'Approve').click();
  await button(manager, 'Approve all 2').click();
  await expectHistory(manager, [
    [LOCK, 'Redo asked', IAN, 'Wrong device'],
    [LOCK, 'Sent back', MIA, 'Wrong device'],
    ['Round 1', 'Approved', MIA],
  ]);
  await expectProjectCompleted(manager, crew);
});

test('a mis-tapped Approve is taken back, though it completed the project', async ({ crew, phone }) => {
  await crew.submit(await crew.addJob({ tasks: [TASKS.checklist, TASKS.note] }));
  const project = () => crew.manager.call('GET /projects/:id', { id: crew.project.id });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await openReview(manager, '101');
  await button(manager, 'Approve all 2').click();
  await button(manager, 'Open this job').click();
  await expect(jobCard(installer, '101')).toContainText('Completed');
  expect(await project()).toMatchObject({ status: 'completed' });

  await expectAccessible(manager, 'job-completed-manager');
  await inThreeTaps(manager, async () => {
    await button(manager, `Send back: ${NOTE}`).click();
    await field(manager, 'Comment').click();
    await manager.keyboard.insertText('Say where the hub is');
    await button(sheet(manager), 'Send back').click();
  });
  await expect(jobCard(installer, '101')).toContainText(/Rejected.*1 of 2 tasks done/);
  expect(await project()).toMatchObject({ status: 'active', percentComplete: 0 });

  await jobCard(installer, '101').click();
  await button(installer, 'Continue').click();
  await expect(text(installer, 'Say where the hub is')).toBeVisible();
  await writeNote(installer, 'The hub is in the closet');
  await submitUnit(installer);

  await button(manager, 'Review this job').click();
  await expect(reviewed(manager, NOTE)).toContainText(/BeforeAll in order.*AfterThe hub is in the closet/);
  await button(manager, 'Approve all 2').click();
  await expectHistory(manager, [
    ['Round 1', 'Approved', MIA],
    [NOTE, 'Sent back', MIA, 'Say where the hub is'],
    ['Round 2', 'Approved', MIA],
  ]);
  await expectProjectCompleted(manager, crew);
});

test('a unit with no water heater has that task waived, and nothing is ticked', async ({ crew, phone }) => {
  const heater = { ...TASKS.checklist, title: 'Fit the leak sensor' };
  const why = 'Does not apply here: No water heater';
  const job = await crew.addJob({ tasks: [heater, TASKS.note] });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await openTask(installer, job, heater.title);
  await button(installer, 'Mark blocked').click();
  await radio(installer, 'Does not apply here').click();
  await field(installer, 'Reason').fill('No water heater');
  await button(installer, 'Save blocker').click();
  await writeNote(installer, 'The rest is in');

  await openBlocked(manager, 1);
  await expect(text(manager, /1 of 2 tasks done/)).toBeVisible();
  await inThreeTaps(manager, async () => {
    await button(manager, `Waive: ${heater.title}`).click();
    await expectAccessible(manager, 'waive-sheet');
    await button(manager, 'Waive and review').click();
  });
  await expect(reviewed(manager, heater.title)).toContainText(`Waived${MIA}: ${why}`);
  await expectAccessible(manager, 'qa-waived');
  await verdict(manager, heater.title, 'Approve').click();
  await button(manager, 'Approve all 2').click();

  await expect(taskRow(installer, heater.title)).toContainText(`Waived${why}`);
  await button(installer, 'Back').click();
  await expectHistory(installer, [
    [heater.title, 'Blocked', IAN, why],
    [heater.title, 'Waived', MIA, why],
    ['Round 1', 'Approved', MIA],
  ]);
  await expectAccessible(installer, 'job-history');
  await taskRow(installer, heater.title).click();
  await expect(installer.getByRole('checkbox', { checked: false })).toHaveCount(2);
  await expectProjectCompleted(manager, crew);
});

test('a unit with nobody home gets a new date, and is done then', async ({ crew, phone }) => {
  await crew.addJob();
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await jobCard(installer, '101').click();
  await button(installer, 'Can’t do this unit').click();
  await radio(installer, 'Nobody home').click();
  await button(installer, 'Put on hold').click();
  await expect(heading(installer, 'Today')).toBeVisible();

  await openBlocked(manager, 1);
  await inThreeTaps(manager, async () => {
    await button(manager, 'Reschedule: Unit 101').click();
    await expectAccessible(manager, 'reschedule-sheet');
    await button(sheet(manager), 'Reschedule').click();
  });
  await expect(text(manager, 'Nothing is blocked')).toBeVisible();

  await button(installer, 'Open Schedule').click();
  await expect(jobCard(installer, '101')).toHaveText(/^Unit 101Scheduled.*Tomorrow$/);
  await jobCard(installer, '101').click();
  await button(installer, 'Start job').click();
  await writeNote(installer, 'The resident let me in');
  await submitUnit(installer);

  await manager.getByRole('tab', { name: 'To review (1)' }).click();
  await jobCard(manager, '101').click();
  await button(manager, 'Approve job').click();
  await expectHistory(manager, [
    ['Can’t do this unit', 'On hold', IAN, 'Nobody home'],
    ['Round 1', 'Approved', MIA],
  ]);
  await expectProjectCompleted(manager, crew);
});

test('vacant units are closed with no move-in, and one reopens for a resident', async ({ crew, phone }) => {
  await crew.link();
  for (let count = 0; count < 3; count += 1) {
    await crew.review(await crew.submit(await crew.addJob({ tasks: [TASKS.note, TASKS.moveIn] })));
  }
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await openTask(installer, { unitLabel: '101' }, MOVE_IN);
  await button(installer, 'Mark blocked').click();
  await radio(installer, 'Vacant').click();
  await expectAccessible(installer, 'block-move-in');
  await button(installer, 'Save blocker').click();
  await openSection(installer, 'Today');

  await openBlocked(manager, 1);
  await inThreeTaps(manager, async () => {
    await button(manager, `Waive: ${MOVE_IN}`).click();
    await button(sheet(manager), 'Waive').click();
  });
  await expect(jobCard(installer, '101')).toContainText('Completed');
  await openSection(manager, 'Projects');
  await expect(projectCard(manager, crew)).toContainText('33%1 of 3 completed · 3 installed');

  await openProject(manager, crew.project.name);
  await checkbox(manager, 'Approved (2)').click();
  await inThreeTaps(manager, async () => {
    await button(manager, 'Close without move-in').click();
    await button(manager, 'Vacant').click();
    await expectAccessible(manager, 'close-units');
    await button(manager, 'Close 2 units').click();
  });
  await expect(checkbox(manager, 'Completed (3)')).toBeVisible();

  await jobCard(manager, '101').click();
  await button(manager, 'Open job').click();
  await inThreeTaps(manager, async () => {
    await button(manager, `Send back: ${MOVE_IN}`).click();
    await button(manager, 'A resident is moving in').click();
    await button(sheet(manager), 'Send back').click();
  });
  await jobCard(installer, '101').click();
  await moveResidentIn(installer);
  await expect(button(manager, 'Job completed')).toBeVisible();
  await expectHistory(manager, [
    ['Round 1', 'Approved', MIA],
    [MOVE_IN, 'Blocked', IAN, 'Vacant'],
    [MOVE_IN, 'Waived', MIA, 'Vacant'],
    [MOVE_IN, 'Sent back', MIA, 'A resident is moving in'],
  ]);
  await expect(button(manager, /^Send back/)).toHaveCount(0);
  await expectProjectCompleted(manager, crew);
});
