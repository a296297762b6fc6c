import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { restore } from '../cli/backup';
import type { Settings } from '../settings';
import type { TestServer } from '../testing/server';
import { fixturePath, readRecording, type Recording } from './recording';

export type Source = 'sqlite' | 'backup' | 'postgres';

/** Those that suit the database on which the tests are running. */
export const SOURCES: Source[] = [process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite', 'backup'];

/**
 * Restarts a test server on a copy of what the release stored, at the time when the release stopped.
 * The platform is down, as it was then, until the test calls `standIn.intercept(null)`.
 */
export async function upgrade(server: TestServer, source: Source): Promise<Recording> {
  const recording = readRecording(source === 'postgres' ? source : 'sqlite');
  await server.restart(async () => {
    server.clock.set(recording.now);
    server.standIn.intercept(() => ({ status: 503, body: {} }));
    await rm(server.settings.dataDir, { recursive: true });
    await LOADERS[source](server.settings);
  });
  return recording;
}

const LOADERS: Record<Source, (settings: Settings) => Promise<void>> = {
  sqlite: ({ dataDir }) => unpack('sqlite', dataDir),

  async backup(settings) {
    const folder = await mkdtemp(join(tmpdir(), 'smart-home-backup-'));
    try {
      await unpack('backup', folder);
      if (settings.databaseUrl) await replaceTables(settings.databaseUrl, '');
      await restore(settings, folder);
    } finally {
      await rm(folder, { recursive: true });
    }
  },

  async postgres({ dataDir, databaseUrl }) {
    await cp(fixturePath('postgres'), dataDir, { recursive: true });
    await replaceTables(databaseUrl, await readFile(fixturePath('postgres.sql'), 'utf8'));
  },
};

async function replaceTables(databaseUrl: string | undefined, dump: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`drop schema public cascade; create schema public; ${dump}`).finally(() => client.end());
}

async function unpack(name: string, folder: string): Promise<void> {
  await cp(fixturePath(name), folder, { recursive: true });
  const database = join(folder, 'database.sqlite');
  await writeFile(database, gunzipSync(await readFile(`${database}.gz`)));
  await rm(`${database}.gz`);
}
