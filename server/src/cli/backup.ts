import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE, flush, PHOTOS_FOLDER, SECRET_FILE } from '../runtime/dataFolder';
import { photoFolder, photoPath, RENDITIONS } from '../features/photos/files';
import { type Settings, SetupError } from '../settings';

export interface Copied {
  photos: number;
}

/** A backup is itself a data folder, so backing up and restoring are one copy in two directions. */
export async function backup(settings: Settings, folder: string): Promise<Copied> {
  assertEmbedded(settings);
  if (!existsSync(join(settings.dataDir, DATABASE_FILE))) {
    throw new SetupError(`Check DATA_DIR: there is no database in ${settings.dataDir}`);
  }
  return copyData(settings.dataDir, folder, settings.appSecret);
}

export async function restore(settings: Settings, folder: string): Promise<Copied> {
  assertEmbedded(settings);
  if (!existsSync(join(folder, DATABASE_FILE))) throw new SetupError(`${folder} is not a finished backup`);
  return copyData(folder, settings.dataDir);
}

function assertEmbedded({ databaseUrl }: Settings): void {
  if (databaseUrl) {
    throw new SetupError(
      'DATABASE_URL is set. Use pg_dump and pg_restore, and copy DATA_DIR after the dump.',
    );
  }
}

async function copyData(from: string, to: string, appSecret?: string): Promise<Copied> {
  try {
    await mkdir(to, { recursive: true, mode: 0o700 });
    if ((await readdir(to)).length > 0) throw new Error('it is not empty, and nothing is ever overwritten');
    const secret = appSecret ?? (await readFile(join(from, SECRET_FILE), 'utf8'));
    await writeFile(join(to, SECRET_FILE), secret, { mode: 0o600 });

    // The database gets its name last, so a copy that was cut short cannot pass for a whole one.
    const draft = join(to, `${DATABASE_FILE}.partial`);
    withDatabase(join(from, DATABASE_FILE), (db) => db.prepare('vacuum into ?').run(draft));
    const photos = await copyPhotos(draft, from, to);
    await Promise.all([flush(draft, 'file'), flush(join(to, SECRET_FILE), 'file')]);
    await rename(draft, join(to, DATABASE_FILE));
    await flush(to, 'folder');
    return { photos };
  } catch (cause) {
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
