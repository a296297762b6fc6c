import type { Context } from '../context';
import type { Db } from './schema';

/** One write in progress. */
export interface Tx {
  db: Db;
  /** When the write began, as an ISO time. */
  now: string;
  /** For socket events and other effects that must not happen unless the write does. */
  afterCommit(effect: (context: Context) => unknown): void;
}

const POSTGRES_DEADLOCK = '40P01';
const TRIES = 3;

/**
 * Runs `work` in one transaction. It may be run again after a deadlock, and SQLite serves nothing else
 * meanwhile, so it should only query `tx.db`: no network, hashing or files.
 */
export async function write<Result>(context: Context, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  for (let tried = 1; ; tried += 1) {
    const effects: ((context: Context) => unknown)[] = [];
    const afterCommit: Tx['afterCommit'] = (effect) => void effects.push(effect);
    try {
      const result = await context.db
        .transaction()
        .execute((db) => work({ db, now: new Date(context.now()).toISOString(), afterCommit }));
      for (const effect of effects) effect(context);
      return result;
    } catch (error) {
      if (tried === TRIES || (error as { code?: unknown }).code !== POSTGRES_DEADLOCK) throw error;
    }
  }
}

/** The ISO time `ms` after this write. */
export function later(tx: Tx, ms: number): string {
  return new Date(Date.parse(tx.now) + ms).toISOString();
}
