import { randomUUID } from 'node:crypto';
import { chmodSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** What DATA_DIR holds. */
export const DATABASE_FILES = { server: 'database.sqlite', bridge: 'bridge.sqlite' } as const;
export const SECRET_FILE = 'secret';
export const PHOTOS_FOLDER = 'photos';
export const OUTBOX_FOLDER = 'outbox';

export type Program = keyof typeof DATABASE_FILES;

export const lockFileOf = (program: string): string => `${program}.lock`;

const OUR_NAMES = new Set([
  SECRET_FILE,
  PHOTOS_FOLDER,
  OUTBOX_FOLDER,
  ...Object.keys(DATABASE_FILES).map(lockFileOf),
  ...Object.values(DATABASE_FILES).flatMap((file) => [file, `${file}-wal`, `${file}-shm`]),
]);

/** Makes the folder if need be, and closes what we keep in it to the machine's other users. */
export function prepareDataFolder(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const names = readdirSync(dataDir);
  const ours = names.filter((name) => OUR_NAMES.has(name));
  for (const name of ours) makePrivate(join(dataDir, name));
  // A folder that holds other things too, or that all may write to as to /tmp, is not ours to close.
  const isShared = ours.length < names.length || (statSync(dataDir).mode & 0o1000) !== 0;
  if (!isShared) makePrivate(dataDir);
}

/** A folder is closed after its contents, so one that is closed already need not be searched. */
export function makePrivate(path: string): void {
  const stats = statSync(path, { throwIfNoEntry: false });
  const user = process.getuid?.();
  // Windows has no modes, and only root may change those of another's file, such as a mounted volume.
  if (!stats || (stats.mode & 0o077) === 0 || (user !== 0 && user !== stats.uid)) return;
  if (stats.isDirectory()) {
    for (const entry of readdirSync(path, { withFileTypes: true })) {
      if (!entry.isSymbolicLink()) makePrivate(join(path, entry.name));
    }
  }
  chmodSync(path, stats.mode & 0o700);
}

/** Fails, with the file system's own error, where a photo of the usual size could not be written. */
export async function tryWriting(folder: string): Promise<void> {
  const path = join(folder, `probe.${randomUUID()}`);
  const blocks = Array<Buffer>(16).fill(Buffer.alloc(64 * 1024));
  await writeFile(path, blocks).finally(() => rm(path, { force: true }));
}

/** Waits until a file's bytes, or a folder's list of names, would survive a power cut. */
export async function flush(path: string, kind: 'file' | 'folder'): Promise<void> {
  // Windows cannot open a folder, and journals its names itself.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(path, kind === 'file' ? 'r+' : 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
