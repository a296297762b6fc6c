import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { addPhoto, editTask } from '../client/actions';
import { ApiClient, MemberClient } from '../client/apiClient';
import { readSettings } from '../settings';
import { runCommand, scratchFolder, serve } from '../testing/command';
import { createCrew, TASKS, testJpeg } from '../testing/crew';
import { listen } from '../testing/events';
import { startTestServer } from '../testing/server';

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/db'],
  ['PUBLIC_URL', 'crew.example.com'],
  ['PUBLIC_URL', 'https://example.com/crew'],
  ['PLATFORM_URL', 'ftp://example.com'],
  ['SMTP_URL', 'user:hunter2@example.com'],
  ['ALLOW_SIGNUP', 'maybe'],
  ['APP_SECRET', 'hunter2'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*hunter2)`));
});

test('a port that is taken stops start-up with a message that names the setting', async () => {
  const other = await startTestServer();
  onTestFinished(() => other.stop());
  expect(
    await runCommand(['start'], {
      PORT: new URL(other.url).port,
      DATA_DIR: join(await scratchFolder(), 'taken'),
    }),
  ).toEqual({ code: 1, output: expect.stringMatching(/^Check HOST and PORT: .*in use.*\n$/m) });
});

test('a backup of a busy server restores with its photos and sessions', { timeout: 60_000 }, async () => {
  const live = await startTestServer({ settings: { databaseUrl: undefined } });
  onTestFinished(() => live.stop());
  const crew = await createCrew(live);
  const job = await crew.addJob({ tasks: [TASKS.photo, TASKS.note] });
  const jpeg = await testJpeg();
  const photoId = await addPhoto(crew.installer, job.tasks[0], jpeg);
  const [copy, DATA_DIR] = [join(await scratchFolder(), 'backup'), join(await scratchFolder(), 'restored')];

  let backedUp;
  void runCommand(['backup', copy], { DATA_DIR: live.settings.dataDir }).then(
    (result) => (backedUp = result),
  );
  for (let edit = 0; !backedUp; edit += 1)
    await editTask(crew.installer, job.tasks[1], { result: { text: `${edit}` } });
  expect(backedUp).toEqual({ code: 0, output: expect.stringContaining('1 photo') });
  expect((await runCommand(['restore', copy], { DATA_DIR })).code).toBe(0);
  expect(await runCommand(['restore', copy], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining('not empty'),
  });

  const restored = await serve('start', { DATA_DIR });
  const headers = { authorization: `Bearer ${crew.installer.session.accessToken}` };
  const api = new ApiClient(restored.url);
  expect(await api.call('GET /photos/:id/file', { id: photoId, headers })).toEqual(jpeg);
  const { version, tasks } = await api.call('GET /jobs/:id', { id: job.id, headers });
  expect(version).toBe(job.version + 3 + Number(tasks[1].result.text));

  const listener = await listen(restored.url, crew.installer.session.accessToken);
  onTestFinished(listener.close);
  expect(await restored.stop()).toBe(0);
  expect((await readdir(DATA_DIR)).filter((name) => name.startsWith('database'))).toEqual([
    'database.sqlite',
  ]);
});

test('the demo has a job at every stage, in a folder of its own', { timeout: 90_000 }, async () => {
  const DATA_DIR = join(await scratchFolder(), 'demo');
  const { url } = await serve('demo', { DATA_DIR, DATABASE_URL: 'postgres://not-for-the-demo' });
  const password = 'demo-password';
  const session = await new ApiClient(url).call('POST /auth/login', {
    body: { email: 'installer@example.com', password },
  });
  const installer = new MemberClient(url, session, password);
  expect(session.organization).toMatchObject({ platformLinked: true, platformDemo: true });
  expect((await installer.call('GET /jobs', { query: { view: 'today' } })).items).toMatchObject(
    Array(3).fill({ status: 'scheduled', tasksTotal: 8 }),
  );
  const statuses = (await installer.call('GET /jobs', { query: { view: 'past' } })).items.map(
    ({ status }) => status,
  );
  expect(new Set(statuses)).toEqual(new Set(['submitted', 'rejected', 'approved', 'completed']));
  expect((await installer.call('GET /jobs', { query: { view: 'upcoming' } })).total).toBeGreaterThan(0);
  expect((await installer.call('GET /properties')).total).toBe(2);
  expect(await readdir(DATA_DIR)).toEqual(['demo-data']);
});
