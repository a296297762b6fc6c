import { TASKS } from '../server/src/testing/crew';
import { button, field, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { reload, settle } from './support/network';
import { openTask } from './support/tasks';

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
