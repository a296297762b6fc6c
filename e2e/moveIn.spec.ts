import { TASKS } from '../server/src/testing/crew';
import { button, field, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { reload, settle, visit } from './support/network';
import { pickDate } from './support/planning';
import { openTask } from './support/tasks';
import { openBlocked } from './support/waysForward';

async function approvedJob(crew) {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.moveIn] });
  await crew.submit(job);
  return crew.review(job);
}

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function send(page) {
  await button(page, 'Move in resident').click();
  await button(page, 'Confirm move-in').click();
}

test.beforeEach(({ crew }) => crew.link());

test('Acceptance check 10: Move-in lock', async ({ server, crew, phone }) => {
  const job = await approvedJob(crew);
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.moveIn.title);
  await button(page, 'Move in resident').click();
  await expect(text(page, 'Enter the first name')).toBeVisible();
  await expect(text(page, 'Enter an email address or a phone number')).toBeVisible();
  await expectAccessible(page, 'move-in-form');

  await fill(page, { 'First name': '美玲', 'Last name': 'O’Brien', Email: ' Mei@Example.com ' });
  await button(page, 'Move in resident').click();
  await expect(page.getByRole('dialog')).toContainText('美玲 O’Brien');
  await expect(page.getByRole('dialog')).toContainText('Unit 101');
  await expectAccessible(page, 'move-in-confirm');
  await button(page, 'Confirm move-in').dblclick();

  await expect(text(page, 'Unit 101 is complete.')).toBeVisible();
  await expect(text(page, 'Project complete')).toBeVisible();
  await expectAccessible(page, 'moved-in');
  expect((await crew.installer.call('GET /jobs/:id', { id: job.id })).status).toBe('completed');
  expect((await crew.manager.call('GET /projects/:id', { id: job.projectId })).status).toBe('completed');
  expect([...server.standIn.residents.values()]).toMatchObject([
    { email: 'mei@example.com', moveInDate: crew.date() },
  ]);
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toMatch(/Brien|mei@/i);
});

test('Acceptance check 11: Move-in prerequisites', async ({ crew, phone }) => {
  const job = await crew.addJob({ tasks: [TASKS.pairing, TASKS.moveIn] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.moveIn.title);
  await expect(button(page, 'Move in resident')).toBeDisabled();
  await expect(text(page, 'Finish “Pair the lock”')).toBeVisible();
  await expect(field(page, 'First name')).toHaveCount(0);
  await expectAccessible(page, 'move-in-locked');
});

test('a refused move-in keeps the form filled, also after a restart, and can be corrected', async ({
  crew,
  phone,
}) => {
  const job = await approvedJob(crew);
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.moveIn.title);
  await fill(page, { 'First name': 'Noor', 'Last name': 'Refused', Phone: '(206) 555-0142' });
  await send(page);
  await expect(text(page, 'The lease for this unit is under another name')).toBeVisible();
  await expect(field(page, 'Phone')).toHaveValue('(206) 555-0142');
  expect((await crew.installer.call('GET /jobs/:id', { id: job.id })).status).toBe('approved');
  await expectAccessible(page, 'move-in-refused');

  await reload(page);
  await expect(field(page, 'First name')).toHaveValue('Noor');
  await fill(page, { 'Last name': 'Haddad' });
  await send(page);
  await expect(text(page, 'Resident moved in')).toBeVisible();
});

test('a move-in that the platform has not answered waits, then completes by itself', async ({
  server,
  crew,
  phone,
}) => {
  const job = await approvedJob(crew);
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.moveIn.title);
  await fill(page, { 'First name': 'Noor', 'Last name': 'Haddad', Email: 'noor@example.com' });
  server.standIn.intercept(() => ({ status: 503, body: {} }));
  await send(page);
  await expect(text(page, 'Waiting for the platform')).toBeVisible();
  await expectAccessible(page, 'move-in-pending');

  await settle(page);
  server.standIn.intercept(null);
  server.clock.advance(60_000);
  await expect(text(page, 'Resident moved in')).toBeVisible();
  expect(server.standIn.residents.size).toBe(1);
});

const NOOR = { 'First name': 'Noor', 'Last name': 'Haddad', Email: 'noor@exmaple.com' };
const emailsAt = (server) => [...server.standIn.residents.values()].map(({ email }) => email);

/** A job whose resident has moved in, open at its move-in task on a member's phone. */
async function movedIn(crew, phone, member) {
  const job = await approvedJob(crew);
  const resident = { firstName: 'Noor', lastName: 'Haddad', email: NOOR.Email, moveInDate: crew.date() };
  const { id } = await crew.installer.call('POST /move-ins', { body: { ...resident, jobId: job.id } });
  const page = await phone(member);
  await visit(page, `/jobs/${job.id}`);
  await taskRow(page, TASKS.moveIn.title).click();
  await expect(text(page, NOOR.Email)).toBeVisible();
  return { page, id, resident };
}

test('a far date is questioned, and a move-in that never left is corrected and stopped by its installer', async ({
  server,
  crew,
  phone,
}) => {
  const job = await approvedJob(crew);
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.moveIn.title);
  await fill(page, NOOR);
  await pickDate(page, 'Move-in date', crew.date(-40));
  await server.standIn.setReachable(false);
  await button(page, 'Move in resident').click();
  await expect(text(page, 'The move-in date is over a month ago.')).toBeInViewport();
  await expect(text(page.getByRole('dialog'), 'Moves in')).toBeInViewport();
  await expectAccessible(page, 'move-in-far-date');
  await button(page, 'Confirm with this date').click();
  await expect(text(page, 'Waiting for the platform')).toBeVisible();
  await expect(button(page, 'Mark blocked')).toHaveCount(0);

  await button(page, 'Correct').click();
  await fill(page, { Email: 'noor@example.com' });
  await button(page, 'Send correction').click();
  await expect(text(page, 'noor@example.com')).toBeVisible();
  await expectAccessible(page, 'move-in-unsent');
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw move-in').click();
  await expect(text(page, 'Move-in withdrawn')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('noor@example.com');

  await settle(page);
  await server.standIn.setReachable(true);
  server.clock.advance(60_000);
  await server.context.background.runAll();
  expect(emailsAt(server)).toEqual([]);
});

test('an admin corrects a resident beside a colleague, is told of a refusal, and erases the details', async ({
  server,
  crew,
  phone,
}) => {
  const { page, id, resident } = await movedIn(crew, phone, crew.admin);
  await button(page, 'Correct').click();
  await fill(page, { Email: 'noor@example.com', 'Last name': 'Refused' });
  await crew.manager.call('PUT /move-ins/:id', { id, body: { ...resident, firstName: 'Nour' } });
  await expect(field(page, 'First name')).toHaveValue('Nour');
  await button(page, 'Send correction').click();
  await expect(page.getByRole('dialog')).toContainText('The lease for this unit is under another name');
  await expectAccessible(page, 'move-in-correction');
  await fill(page, { 'Last name': 'Hadad' });
  await button(page, 'Send correction').click();
  await expect(text(page, 'Nour Hadad')).toBeVisible();
  expect(emailsAt(server)).toEqual(['noor@example.com']);

  await button(page, 'Erase the resident’s details').click();
  await button(page, 'Erase details').click();
  await expect(text(page, 'Details erased')).toBeVisible();
  await expectAccessible(page, 'move-in-erased');
  await button(page, 'Back').click();
  await expect(text(page, /^Moved in, .*\d{4}$/)).toBeVisible();
});

test('on a five-call platform a withdrawal waits on the Blocked tab for a manager’s word', async ({
  server,
  crew,
  phone,
}) => {
  server.standIn.setFeatures([]);
  const { page } = await movedIn(crew, phone, crew.manager);
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw move-in').click();
  await expect(text(page, 'The withdrawal is not made yet')).toBeVisible();
  await expect(text(page, 'Move-in withdrawn')).toHaveCount(0);
  await expectAccessible(page, 'move-in-by-hand');

  await openBlocked(page, 1);
  await expect(text(page, /A manager does it there by hand/)).toBeVisible();
  await expectAccessible(page, 'blocked-move-in');
  await button(page, 'I checked by hand').click();
  await expectAccessible(page, 'move-in-checked');
  await button(page, 'Yes, they are out').click();
  await expect(text(page, 'Unit 101')).toHaveCount(0);
  expect((await crew.manager.call('GET /projects/:id', { id: crew.project.id })).status).toBe('active');
});
