import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flush, SECRET_FILE } from './dataFolder';

/** APP_SECRET, which is never used directly: each purpose has a key of its own. */
export interface Secret {
  /** 32 bytes. */
  key(purpose: string): Buffer;
  /** A token that only this server can make from `value`, the same each time. */
  derive(purpose: string, value: string): string;
}

export function secretFrom(appSecret: string): Secret {
  const key = (purpose: string): Buffer => createHmac('sha256', appSecret).update(purpose).digest();
  return {
    key,
    derive: (purpose, value) => createHmac('sha256', key(purpose)).update(value).digest('base64url'),
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a token. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** The secret kept in the data folder, made on first start. */
export async function keptSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, SECRET_FILE);
  if (!existsSync(path)) {
    // Linking a finished draft means that processes starting together agree on one whole secret.
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, randomToken(), { mode: 0o600 });
    await flush(draft, 'file');
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
    await flush(dataDir, 'folder');
  }
  return (await readFile(path, 'utf8')).trim();
}
