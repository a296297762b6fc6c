import { open } from 'node:fs/promises';

/** What DATA_DIR holds. */
export const DATABASE_FILE = 'database.sqlite';
export const SECRET_FILE = 'secret';
export const PHOTOS_FOLDER = 'photos';
export const OUTBOX_FOLDER = 'outbox';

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
