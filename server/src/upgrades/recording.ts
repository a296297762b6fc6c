import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export interface RecordedMember {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

/** What was known when the release stopped, and what its API replied then. */
export interface Recording {
  now: string;
  /** Every member's. */
  password: string;
  members: Record<'admin' | 'manager' | 'installer' | 'phoneOwner', RecordedMember>;
  /** Ids, by the names in the README. */
  jobs: Record<string, string>;
  moveIns: { done: string; pending: string };
  removedEmail: string;
  inviteToken: string;
  /** A POST that the manager sent with an Idempotency-Key. */
  keyedRequest: { key: string; path: string; body: unknown; replyId: string };
  /** The manager's replies to GET, by path. */
  replies: Record<string, object>;
  /** The SHA-256 of each photo and thumbnail, by path. */
  photos: Record<string, string>;
}

export const fixturePath = (name: string): string => fileURLToPath(new URL(`0.1.0/${name}`, import.meta.url));

export function readRecording(engine: 'sqlite' | 'postgres'): Recording {
  return JSON.parse(readFileSync(fixturePath(`${engine}.json`), 'utf8'));
}
