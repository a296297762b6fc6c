import { STAND_IN_JOIN_MS, STAND_IN_KEY } from '../server/src/platform/standIn';
import { TASKS } from '../server/src/testing/crew';
import { button, field, heading, openSection, taskRow, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { settle } from './support/network';
import { openTask } from './support/tasks';
import { pairDevice, typeSerial } from './support/unit';
import { openBlocked } from './support/waysForward';

const read = (crew, { id }) => crew.manager.call('GET /jobs/:id', { id });
const codesIn = async (server, crew, job) =>
  server.standIn.devicesIn((await read(crew, job)).platformUnitId).map(({ code }) => code);

test.use({ expectedErrors: FAILED_REQUESTS });

test('a mistyped serial is cancelled at once, and a replaced lock is listed until it is removed', async ({
  server,
  crew,
  phone,
}) => {
  await crew.link();
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await typeSerial(page, 'SILENT-1');
  await expect(text(page, 'Press the button on the lock')).toBeVisible();
  await expectAccessible(page, 'pairing-prompt');
  await button(page, 'Cancel pairing').click();
  await expect(text(page, 'This pairing was cancelled.')).toBeVisible();
  await expect(text(page, 'Pairing failed')).toHaveCount(0);
  await expectAccessible(page, 'pairing-cancelled');
  await pairDevice(page, 'LK-FIRST');

  await crew.submit(job);
  await crew.review(job, { [job.tasks[0].id]: 'Wrong model' });
  await expect(taskRow(page, TASKS.pairing.title)).toContainText('Wrong model');
  await taskRow(page, TASKS.pairing.title).click();
  await button(page, 'Pair again').click();
  await pairDevice(page, 'LK-SECOND');
  await button(page, 'Back').click();
  const devices = page.getByRole('region', { name: 'Devices' });
  await expect(devices).toContainText('LK-SECOND took its place.');
  await devices.scrollIntoViewIfNeeded();
  await expectAccessible(page, 'unit-devices');

  await button(devices, /^Remove: /).click();
  await expectAccessible(page, 'remove-device');
  await button(page, 'Remove device').dblclick();
  await expect(page.getByRole('region', { name: 'History' })).toContainText('Device removed');
  await expect(devices).not.toContainText('took its place');
  expect(await codesIn(server, crew, job)).toEqual(['LK-SECOND']);
});

test('a five-call platform’s stray reaches the Blocked tab, which says what to do by hand', async ({
  server,
  crew,
  phone,
}) => {
  server.standIn.setFeatures([]);
  await crew.link();
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.pairing.title);
  await typeSerial(page, 'LATE-1');
  await button(page, 'Cancel pairing').click();
  await expect(text(page, /This platform cannot stop one/)).toBeVisible();
  await settle(page);
  server.clock.advance(200_000);
  await server.context.background.runAll();

  const manager = await phone(crew.manager);
  await openBlocked(manager, 1);
  await expect(text(manager, 'LATE-1 joined after its pairing had ended.')).toBeVisible();
  await expectAccessible(manager, 'blocked-stray');
  await button(manager, /^Remove: /).click();
  await button(manager, 'Remove device').click();
  await expect(manager.getByRole('dialog')).toContainText('A manager removes it there by hand');
  await button(manager, 'Cancel').click();
  await button(manager, /^Removed by hand: /).click();
  await button(manager, 'It is out of the unit').click();
  await expect(text(manager, 'Unit 101')).toHaveCount(0);
  expect(await read(crew, job)).toMatchObject({ deviceAlerts: [], tasks: [{ status: 'todo' }] });
});

test('a task whose device was moved away says so', async ({ server, crew, phone }) => {
  await crew.link();
  const first = await crew.addJob({ tasks: [TASKS.pairing] });
  const second = await crew.addJob({ tasks: [TASKS.pairing] });
  const [{ serial }] = (await crew.finishTasks(first)).tasks[0].pairings;
  const page = await phone(crew.installer);
  await openTask(page, first, TASKS.pairing.title);

  const body = { taskId: second.tasks[0].id, serial, deviceCategory: 'lock', moved: true };
  await crew.installer.call('POST /pairings', { body });
  server.clock.advance(STAND_IN_JOIN_MS);
  await expect(text(page, 'The device was moved to Unit 102 at Maple Court.')).toBeVisible();
  await expect(field(page, 'Serial or code')).toBeVisible();
  await expect(text(page, 'Pairing failed')).toHaveCount(0);
  await expectAccessible(page, 'device-moved-away');
});

test('linking reaches an open phone, and a refused key no longer reads Linked', async ({
  server,
  crew,
  phone,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.pairing] });
  const [page, admin] = [await phone(crew.installer), await phone(crew.admin)];
  await openTask(page, job, TASKS.pairing.title);
  await expect(button(page, 'Pair device')).toBeDisabled();
  await openSection(admin, 'Integration');
  await expect(heading(admin, /^Integration/)).toBeVisible();
  await crew.admin.call('PUT /integration', { body: { apiKey: STAND_IN_KEY } });
  await expect(button(page, 'Pair device')).toBeEnabled();
  await expect(text(admin, 'Linked')).toBeVisible();

  server.standIn.intercept(() => ({ status: 401, body: {} }));
  await typeSerial(page, 'LK-20419');
  await expect(text(page, /The platform refused the API key/)).toBeVisible();
  await expect(text(admin, 'Key refused')).toBeVisible();
  await expectAccessible(admin, 'key-refused');
  server.standIn.intercept(null);
  await button(admin, 'Test connection').click();
  await expect(text(admin, 'Linked')).toBeVisible();
});
