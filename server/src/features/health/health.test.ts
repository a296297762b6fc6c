import { spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmod, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { LATEST } from '../../client/actions';
import { ApiClient } from '../../client/apiClient';
import { movableClock } from '../../clock';
import { scratchFolder, serve } from '../../testing/command';
import { createCrew, TASKS, testJpeg } from '../../testing/crew';
import { startTestServer } from '../../testing/server';

const SLOW = { timeout: 120_000 };
const { PATH } = process.env;
const FULL = { status: 507, body: { code: 'disk_full' } };
const soon = (read) => expect.poll(read, { timeout: 20_000 });

// Most Linux systems let any user mount a small disk that only one process sees.
const OWN_MOUNTS = ['--user', '--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'small', '/tmp']).status === 0;
const onSmallDisk = (command) => [
  'unshare',
  ...OWN_MOUNTS,
  ...['sh', '-c', `mount -t tmpfs -o size=8m small "$DATA_DIR" && ${command}`, 'sh'],
];
const fill = (disk) => expect(writeFile(join(disk, 'filler'), Buffer.alloc(9e6))).rejects.toThrow('ENOSPC');

const writeNote = ({ installer }, { id }, text) =>
  installer.send('PATCH /tasks/:id', { id, body: { updatedAt: LATEST, reviewRound: 0, result: { text } } });

test.runIf(canMount)(
  'a full disk is named everywhere, and work goes on once there is room',
  SLOW,
  async () => {
    const DATA_DIR = await scratchFolder();
    const server = await serve('start', { DATA_DIR, PATH }, onSmallDisk('exec "$@"'));
    const disk = `/proc/${server.child.pid}/root${DATA_DIR}`;
    let log = '';
    server.child.stdout.on('data', (text) => (log += text));
    const api = new ApiClient(server.url);
    const crew = await createCrew({ url: server.url, clock: movableClock() });
    const { email, password, session } = crew.installer;
    const [note, photo] = (await crew.addJob({ tasks: [TASKS.note, TASKS.photo] })).tasks;
    const { uploadUrl } = await crew.installer.call('POST /photos', {
      body: { id: randomUUID(), taskId: photo.id, takenAt: new Date().toISOString(), reviewRound: 0 },
    });
    await writeNote(crew, note, 'Before');

    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    async function uploadOnOneConnection(bytes) {
      const headers = { authorization: `Bearer ${session.accessToken}` };
      const sending = request(server.url + uploadUrl, { method: 'PUT', agent, headers }).end(bytes);
      const [[reply]] = await Promise.all([once(sending, 'response'), once(sending, 'finish')]);
      await once(reply.resume(), 'end');
      return reply.statusCode;
    }
    const jpeg = await testJpeg();

    await fill(disk);
    expect(await writeNote(crew, note, 'Refused')).toMatchObject(FULL);
    expect(await api.send('POST /auth/login', { body: { email, password } })).toMatchObject(FULL);
    for (const bytes of [randomBytes(5e6), randomBytes(5e5), jpeg])
      expect(await uploadOnOneConnection(bytes)).toBe(507);
    await soon(() => api.send('GET /health')).toMatchObject(FULL);
    await soon(() => log).toMatch(/database or disk is full.*PATCH \/api\/tasks\/:id failed/);
    const kept = await crew.installer.call('GET /jobs/:id', { id: note.jobId });
    expect(kept.tasks[0].result).toEqual({ text: 'Before' });

    // Room for the photo's two files, but not for its record.
    await writeFile(join(disk, 'filler'), (await readFile(join(disk, 'filler'))).subarray(8192));
    expect(await uploadOnOneConnection(jpeg)).toBe(507);
    expect((await readdir(join(disk, 'photos'), { recursive: true })).join()).not.toContain('.jpg');

    await rm(join(disk, 'filler'));
    expect((await writeNote(crew, note, 'After')).status).toBe(200);
    expect(await uploadOnOneConnection(jpeg)).toBe(200);
    await soon(() => api.send('GET /health')).toMatchObject({ status: 200 });
  },
);

test('a database that cannot grow refuses the write that needs room, and logs why', async () => {
  const server = await startTestServer({ settings: { databaseUrl: undefined } });
  onTestFinished(() => server.stop());
  const crew = await createCrew(server);
  const [note] = (await crew.addJob()).tasks;
  await sql`vacuum`.execute(server.context.db);
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  expect(await writeNote(crew, note, 'é'.repeat(5000))).toMatchObject(FULL);
  expect(server.logs.join()).toContain('database or disk is full');
});

test('a read-only folder is unhealthy until it can be written again', SLOW, async () => {
  const DATA_DIR = await scratchFolder();
  // Root writes anywhere, unless it gives that power up.
  const through =
    process.getuid() === 0 ? ['setpriv', '--bounding-set=-dac_override', '--inh-caps=-all'] : [];
  const api = new ApiClient((await serve('start', { DATA_DIR, PATH }, through)).url);
  await api.call('GET /health');
  for (const folder of [DATA_DIR, join(DATA_DIR, 'photos')]) {
    await chmod(folder, 0o500);
    await soon(() => api.send('GET /health')).toMatchObject({
      status: 507,
      body: { code: 'disk_unwritable' },
    });
    await chmod(folder, 0o700);
    await soon(() => api.send('GET /health')).toMatchObject({ status: 200 });
  }
});
