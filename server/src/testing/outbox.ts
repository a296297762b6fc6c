import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OUTBOX_FOLDER } from '../runtime/dataFolder';
import type { TestServer } from './server';

/** Each file's text as an operator would see it, oldest first. */
export async function readOutbox({ settings }: Pick<TestServer, 'settings'>): Promise<string[]> {
  const folder = join(settings.dataDir, OUTBOX_FOLDER);
  return Promise.all((await readdir(folder)).sort().map((name) => readFile(join(folder, name), 'utf8')));
}
