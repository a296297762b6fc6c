import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../db/postgres';
import { runCommand, scratchFolder } from '../testing/command';
import { createCrew, TASKS } from '../testing/crew';
import { scratchDatabase } from '../testing/database';
import { dumpDatabase } from '../testing/dump';
import { startTestServer } from '../testing/server';
import { backup } from './backup';

test(
  'a backup goes into an empty PostgreSQL database whole, or not at all',
  { timeout: 120_000 },
  async () => {
    const live = await startTestServer({ settings: { databaseUrl: undefined } });
    onTestFinished(() => live.stop());
    const crew = await createCrew(live);
    await crew.link();
    await crew.review(
      await crew.submit(await crew.addJob({ tasks: Object.values(TASKS), notes: '\\ ’ 🔑' })),
    );
    const unitLabels = Array.from({ length: 450 }, (_, unit) => `B-${unit}`);
    await crew.manager.call('POST /projects/:id/jobs', { id: crew.project.id, body: { unitLabels } });
    const [whole, damaged] = [await scratchFolder(), await scratchFolder()];
    for (const folder of [whole, damaged]) await backup(live.settings, folder);
    // SQLite takes text in any column; PostgreSQL refuses it, after most tables have been loaded.
    new Sqlite(join(damaged, 'database.sqlite')).exec(`update reviews set round = 'first'`).close();

    const database = await scratchDatabase();
    const db = openPostgres(database.url);
    onTestFinished(() => db.destroy().then(database.drop));
    const env = { DATABASE_URL: database.url, DATA_DIR: await scratchFolder() };

    expect(await runCommand(['restore', damaged], env)).toEqual({
      code: 1,
      output: expect.stringMatching(/^Could not copy .*integer/),
    });
    expect(await db.introspection.getTables({ withInternalKyselyTables: true })).toEqual([]);
    expect(await readdir(env.DATA_DIR)).toEqual([]);

    expect(await runCommand(['restore', whole], env)).toEqual({
      code: 0,
      output: expect.stringContaining('to PostgreSQL, and the secret and 1 photo'),
    });
    expect(await readdir(env.DATA_DIR)).toEqual(['photos', 'secret']);

    expect(await runCommand(['restore', whole], { ...env, DATA_DIR: await scratchFolder() })).toEqual({
      code: 1,
      output: expect.stringMatching(/^Check DATABASE_URL: the database is not empty/),
    });
    expect(await dumpDatabase({ context: { db } })).toEqual(await dumpDatabase(live));
  },
);
