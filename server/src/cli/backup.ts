import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { assertNoTables, loadIntoPostgres } from '../db/loadIntoPostgres';
import { openPostgres } from '../db/postgres';
import { photoFolder, photoPath, RENDITIONS } from '../features/photos/files';
import { DATABASE_FILES, flush, makePrivate, PHOTOS_FOLDER, SECRET_FILE } from '../runtime/dataFolder';
import { type Settings, SetupError, using } from '../settings';

const DATABASE_FILE = DATABASE_FILES.server;

export interface Copied {
  photos: number;
}

/** A backup is itself a data folder, so backing up and restoring are one copy in two directions. */
export async function backup({ databaseUrl, dataDir, appSecret }: Settings, folder: string): Promise<Copied> {
  if (databaseUrl) {
    throw new SetupError('DATABASE_URL is set. Use pg_dump, and copy DATA_DIR after the dump.');
  }
  if (!existsSync(join(dataDir, DATABASE_FILE))) {
    throw new SetupError(`Check DATA_DIR: there is no database in ${dataDir}`);
  }
  return copyData(dataDir, folder, { appSecret });
}

export async function restore({ databaseUrl, dataDir }: Settings, folder: string): Promise<Copied> {
  if (!existsSync(join(folder, DATABASE_FILE))) throw new SetupError(`${folder} is not a finished backup`);
  if (!databaseUrl) return copyData(folder, dataDir);
  const postgres = openPostgres(databaseUrl);
  try {
    await using('DATABASE_URL', () => assertNoTables(postgres));
    return await copyData(folder, dataDir, {
      finish: (snapshot) => loadIntoPostgres(snapshot, postgres).then(() => rm(snapshot)),
    });
  } finally {
    await postgres.destroy();
  }
}

interface CopyOptions {
  appSecret?: string;
  /** Puts the copied database into use. That comes last, so a copy cut short cannot pass for a whole one. */
  finish?: (snapshot: string) => Promise<void>;
}

async function copyData(from: string, to: string, options: CopyOptions = {}): Promise<Copied> {
  const { appSecret, finish = (snapshot) => rename(snapshot, join(to, DATABASE_FILE)) } = options;
  let isOurs = false;
  try {
    await mkdir(to, { recursive: true });
    if ((await readdir(to)).length > 0) throw new Error('it is not empty, and nothing is ever overwritten');
    makePrivate(to);
    const secret = appSecret ?? (await readFile(join(from, SECRET_FILE), 'utf8'));
    // Of two commands that found the folder empty, only one gets past this.
    await writeFile(join(to, SECRET_FILE), '', { mode: 0o600, flag: 'wx' });
    isOurs = true;
    await writeFile(join(to, SECRET_FILE), secret, { flush: true });

    const snapshot = join(to, `${DATABASE_FILE}.partial`);
    withDatabase(join(from, DATABASE_FILE), (db) => db.prepare('vacuum into ?').run(snapshot));
    const photos = await copyPhotos(snapshot, from, to);
    await Promise.all([flush(snapshot, 'file'), flush(to, 'folder')]);
    await finish(snapshot);
    await flush(to, 'folder');
    return { photos };
  } catch (cause) {
    // With the folder empty again, the same command can be given once the cause is mended.
    if (isOurs) for (const name of await readdir(to)) await rm(join(to, name), { recursive: true });
    throw new SetupError(`Could not copy to ${to}: ${(cause as Error).message}`, { cause });
  }
}

/** Copies the photos that the snapshot can serve. A stored file never changes, so they match it. */
async function copyPhotos(snapshot: string, from: string, to: string): Promise<number> {
  const photos = withDatabase(snapshot, (db) =>
    db
      .prepare<[], { orgId: string; file: string }>(
        `select "orgId", file from photos join jobs on jobs.id = "jobId"
         where "uploadState" = 'uploaded' and (judged = 1 or "removedAt" is null)`,
      )
      .all(),
  );
  const folders = new Set(photos.map(({ orgId }) => photoFolder(to, orgId)));
  for (const folder of folders) await mkdir(folder, { recursive: true });
  for (const { orgId, file } of photos) {
    for (const rendition of RENDITIONS) {
      const copy = photoPath(photoFolder(to, orgId), file, rendition);
      await copyFile(photoPath(photoFolder(from, orgId), file, rendition), copy);
      makePrivate(copy);
      await flush(copy, 'file');
    }
  }
  for (const folder of folders) await flush(folder, 'folder');
  if (folders.size > 0) await flush(join(to, PHOTOS_FOLDER), 'folder');
  return photos.length;
}

function withDatabase<Result>(path: string, use: (db: Sqlite.Database) => Result): Result {
  const db = new Sqlite(path, { readonly: true });
  try {
    return use(db);
  } finally {
    db.close();
  }
}
