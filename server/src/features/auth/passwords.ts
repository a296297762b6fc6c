import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import type { Tx } from '../../db/write';

// Hashing shares Node's four worker threads with photos, files and token checks, so it gets only one.
const oneAtATime = pLimit(1);

// Keyboards compose the same accented letter in different ways.
const normalized = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return oneAtATime(() => hash(normalized(password)));
}

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return oneAtATime(() => verify(passwordHash, normalized(password)));
  await hashPassword(password);
  return false;
}

/** Gives the user's password hash, and keeps it from changing until the write ends. */
export async function lockPassword(tx: Tx, userId: string): Promise<string | undefined> {
  const user = await tx.db
    .updateTable('users')
    .set((eb) => ({ passwordHash: eb.ref('passwordHash') }))
    .where('id', '=', userId)
    .returning('passwordHash')
    .executeTakeFirst();
  return user?.passwordHash;
}
