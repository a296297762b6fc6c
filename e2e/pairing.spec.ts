import { TASKS } from '../server/src/testing/crew';
import { button, field, heading, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { goOffline, goOnline, reload, settle } from './support/network';
import { openTask } from './support/tasks';
import { expectToast } from './support/toast';
import { expectPaired, typeSerial } from './support/unit';

const firstTask = async (crew, job) => (await crew.installer.call('GET /jobs/:id', { id: job.id })).tasks[0];

test.use({ expectedErrors: FAILED_REQUESTS });
test.beforeEach(({ crew }) => crew.link());

test('Acceptance check 7: Pairing success', async ({ crew, phone }) => {
  const job = await crew.addJob({ tasks: [TASKS.pairing, TASKS.note] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await typeSerial(page, 'A12');
  await expect(text(page, /a serial has 4–64/)).toBeVisible();
  await expectAccessible(page, 'pairing-entry');

  await typeSerial(page, 'LK-20419');
  await expect(heading(page, TASKS.note.title)).toBeVisible();
  const { status, pairings } = await firstTask(crew, job);
  expect([status, pairings.length]).toEqual(['done', 1]);
  await expectToast(page, `Paired Smart lock, ${pairings[0].platformDeviceId} (demo platform)`);
  await expectAccessible(page, 'paired-moved-on');

  await button(page, 'Back').click();
  await expect(page.getByRole('region', { name: 'Devices' })).toContainText('LK-20419');
  await taskRow(page, TASKS.pairing.title).click();
  await expect(text(page, 'Paired')).toBeVisible();
  await expect(text(page, pairings[0].platformDeviceId)).toBeVisible();
  await expect(text(page, 'Smart lock')).toBeVisible();
  await expect(text(page, 'Demo platform')).toBeVisible();
  await expectAccessible(page, 'paired');
});

test('Acceptance check 8: Pairing timeout', async ({ server, crew, phone }) => {
  const job = await crew.addJob({ tasks: [TASKS.pairing, TASKS.note] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await typeSerial(page, 'SILENT-1');
  await expect(text(page, 'Waiting for the device')).toBeVisible();
  await expectAccessible(page, 'pairing-pending');

  await settle(page);
  server.clock.advance(120_000);
  await expect(text(page, 'No response from hub')).toBeVisible();
  await expectAccessible(page, 'pairing-failed');
  await button(page, 'Retry').click();
  await expect(text(page, 'Waiting for the device')).toBeVisible();
  await settle(page);
  expect((await firstTask(crew, job)).pairings.map(({ state }) => state)).toEqual(['failed', 'pending']);
});

test('a pairing outlives the app, and a device that joins late finishes its task unasked', async ({
  server,
  crew,
  phone,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await typeSerial(page, 'LATE-1');
  await expect(text(page, 'Waiting for the device')).toBeVisible();
  await reload(page);
  await expect(text(page, 'Waiting for the device')).toBeVisible();

  const [{ requestedAt }] = (await firstTask(crew, job)).pairings;
  server.clock.set(Date.parse(requestedAt) + 120_000);
  // At once, because the clock runs on and the device joins ten seconds later.
  await server.context.background.runAll();
  await expect(text(page, 'No response from hub')).toBeVisible();
  await settle(page);
  server.clock.advance(10_000);
  await expectPaired(page);
  expect(server.standIn.pairings.size).toBe(1);
});

test('a doubtful label and a device in use each ask before pairing', async ({ server, crew, phone }) => {
  const [first, second] = [
    await crew.addJob({ tasks: [TASKS.pairing] }),
    await crew.addJob({ tasks: [TASKS.pairing] }),
  ];
  const [{ pairings }] = (await crew.finishTasks(first)).tasks;
  const page = await phone(crew.installer);
  await openTask(page, second, TASKS.pairing.title);
  await typeSerial(page, '036000291452');
  await expect(page.getByRole('dialog')).toContainText('retail barcode');
  await button(page, 'Cancel').click();
  expect(server.standIn.pairings.size).toBe(1);

  await typeSerial(page, pairings[0].serial.toLowerCase());
  await expect(page.getByRole('dialog')).toContainText('already paired in Unit 101');
  await expectAccessible(page, 'device-in-use');
  await button(page, 'I moved it here').click();
  await expectPaired(page);
  expect((await firstTask(crew, first)).status).toBe('todo');
});

test('offline, pairing is disabled and troubleshooting still works', async ({ crew, phone }) => {
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await expect(button(page, 'Pair device')).toBeEnabled();
  await goOffline(page);
  await expect(text(page, 'Connect to pair')).toBeVisible();
  await expect(button(page, 'Pair device')).toBeDisabled();
  await expectAccessible(page, 'pairing-offline');

  await button(page, 'Troubleshoot').click();
  await page.getByRole('checkbox', { name: 'Fit fresh alkaline batteries' }).click();
  await expectAccessible(page, 'troubleshoot');
  await button(page, 'Resolved').click();
  await expect(button(page, 'Pair device')).toBeVisible();

  await button(page, 'Troubleshoot').click();
  await page.getByRole('checkbox', { name: 'Reset the lock' }).click();
  await field(page, 'What you found (optional)').fill('The motor is dead');
  await button(page, 'Unresolved').click();
  const reason = 'The motor is dead\nTried:\n• Reset the lock to factory settings';
  await expect(field(page, 'Reason')).toHaveValue(reason);
  await button(page, 'Save blocker').click();
  await expect(button(page, 'Resume')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => firstTask(crew, job))
    .toMatchObject({
      status: 'blocked',
      blockReason: reason,
      troubleshootLogs: [
        { outcome: 'resolved', stepsTried: [expect.stringMatching(/^Fit fresh/)] },
        { outcome: 'unresolved', note: 'The motor is dead' },
      ],
    });
});

test('a rejected pairing is finished with a note, or paired again', async ({ crew, phone }) => {
  const job = await crew.addJob({
    tasks: [TASKS.pairing, { ...TASKS.pairing, title: 'Pair the back door' }],
  });
  await crew.submit(job);
  await crew.review(job, Object.fromEntries(job.tasks.map(({ id }) => [id, 'The bolt sticks'])));
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await field(page, 'What you fixed').fill('Filed the strike plate');
  await expectAccessible(page, 'pairing-rework');
  await button(page, 'Done').click();

  await expect(text(page, 'Pair the back door')).toBeVisible();
  await button(page, 'Pair again').click();
  await typeSerial(page, 'LK-SPARE');
  await expectPaired(page);
  await expect
    .poll(() => crew.installer.call('GET /jobs/:id', { id: job.id }))
    .toMatchObject({ tasksDone: 2 });
});

test('eight bare digits are kept only when the installer says that they are a serial', async ({
  crew,
  phone,
}) => {
  const job = await crew.addJob({
    tasks: [TASKS.pairing, { ...TASKS.pairing, title: 'Pair the back door' }],
  });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  for (const [digits, answer] of [
    ['40817263', 'It is a serial'],
    ['51928374', 'It is a PIN or code'],
  ]) {
    await typeSerial(page, digits);
    await expect(button(page, 'It is a serial')).toBeEnabled();
    await expectAccessible(page, 'bare-digits');
    await button(page, answer).click();
    await expectPaired(page);
  }
  const { tasks } = await crew.installer.call('GET /jobs/:id', { id: job.id });
  expect(tasks.map(({ pairings }) => pairings[0].serial)).toEqual(['40817263', 'Code •••••']);
});
