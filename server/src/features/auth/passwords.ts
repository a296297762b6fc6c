import { hash, verify } from '@node-rs/argon2';

// Keyboards compose the same accented letter in different ways.
const normalized = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalized(password));
  await hashPassword(password);
  return false;
}
