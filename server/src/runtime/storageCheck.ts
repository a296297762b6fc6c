import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/schema';
import { PHOTOS_FOLDER, tryWriting } from './dataFolder';

const KEPT_MS = 1_000;

/** Gives a check that fails as a write would. Anyone may ask for it, so its answer is kept for a moment. */
export function createStorageCheck(db: Db, dataDir: string): () => Promise<void> {
  async function check(): Promise<void> {
    // It matches no row, but a read-only database refuses it.
    await db.deleteFrom('sessions').where('id', '=', '').execute();
    await tryWriting(dataDir);
    // Photos may be on a disk of their own.
    await mkdir(join(dataDir, PHOTOS_FOLDER), { recursive: true });
    await tryWriting(join(dataDir, PHOTOS_FOLDER));
  }

  let answer: Promise<void> | undefined;
  const forgetSoon = (): void => void setTimeout(() => (answer = undefined), KEPT_MS).unref();
  return () => (answer ??= check().finally(forgetSoon));
}
