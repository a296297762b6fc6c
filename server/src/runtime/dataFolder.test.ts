import { execFileSync } from 'node:child_process';
import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { addPhoto } from '../client/actions';
import { movableClock } from '../clock';
import { runCommand, scratchFolder, serve } from '../testing/command';
import { createCrew, TASKS, testJpeg } from '../testing/crew';

const SLOW = { timeout: 120_000 };

async function openToOthers(folder) {
  const names = ['.', ...(await readdir(folder, { recursive: true }))];
  const modes = await Promise.all(names.map(async (name) => (await stat(join(folder, name))).mode));
  return names.filter((_, index) => modes[index] & 0o077);
}

const openUp = (folder) => execFileSync('chmod', ['-R', 'go+rX', folder]);

async function bridgeSettings() {
  const HUBS_FILE = join(await scratchFolder(), 'hubs.json');
  await writeFile(HUBS_FILE, '{}');
  return { HUBS_FILE, BRIDGE_KEY: 'k'.repeat(32) };
}

test('new files, older ones and backups are for the server’s user alone', SLOW, async () => {
  const [DATA_DIR, copy] = [await scratchFolder(), await scratchFolder()];
  [DATA_DIR, copy].forEach(openUp);
  const server = await serve('start', { DATA_DIR });
  const crew = await createCrew({ url: server.url, clock: movableClock() });
  await addPhoto(crew.installer, (await crew.addJob({ tasks: [TASKS.photo] })).tasks[0], await testJpeg());
  expect(await runCommand(['backup', copy], { DATA_DIR })).toMatchObject({ code: 0 });
  expect([await openToOthers(DATA_DIR), await openToOthers(copy)]).toEqual([[], []]);

  await server.stop('SIGKILL');
  openUp(DATA_DIR);
  expect(await openToOthers(DATA_DIR)).toEqual(
    expect.arrayContaining(['database.sqlite-wal', expect.stringMatching(/\.jpg$/)]),
  );
  await serve('start', { DATA_DIR });
  expect(await openToOthers(DATA_DIR)).toEqual([]);
});

test('in a folder that holds other things, only the bridge’s own files are closed', SLOW, async () => {
  const env = { DATA_DIR: await scratchFolder(), ...(await bridgeSettings()) };
  await mkdir(join(env.DATA_DIR, 'website'));
  await writeFile(join(env.DATA_DIR, 'bridge.sqlite'), '');
  openUp(env.DATA_DIR);
  await serve('bridge', env);
  expect(await openToOthers(env.DATA_DIR)).toEqual(['.', 'website']);
});

test('a folder takes one server and one bridge, and a kill frees it', SLOW, async () => {
  const env = { DATA_DIR: await scratchFolder(), ...(await bridgeSettings()) };
  for (const [command, program] of Object.entries({ start: 'server', bridge: 'bridge' })) {
    const first = await serve(command, env);
    expect(await runCommand([command], env)).toEqual({
      code: 1,
      output: `Check DATA_DIR: another ${program} is already running on ${env.DATA_DIR}. Stop it first.\n`,
    });
    await first.stop('SIGKILL');
    await serve(command, env);
  }
});
