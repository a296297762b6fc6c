import type { FastifyBaseLogger } from 'fastify';
import type { Background } from './runtime/background';
import type { Db } from './db/schema';
import type { Throttle } from './http/throttle';
import type { Realtime } from './runtime/realtime';
import type { Secret } from './runtime/secret';
import type { Settings } from './settings';

/** Everything that a feature may use. */
export interface Context {
  settings: Settings;
  /** For reads outside a transaction. Inside one use `tx.db`: on SQLite this handle would wait for it forever. */
  db: Db;
  /** The only clock, in epoch milliseconds. */
  now: () => number;
  secret: Secret;
  throttle: Throttle;
  realtime: Realtime;
  background: Background;
  log: FastifyBaseLogger;
  /** Fails as a write would, while the disk or the database cannot take one. */
  checkStorage: () => Promise<void>;
  /** PUBLIC_URL, or else the address that the server listens on. */
  publicUrl: () => string;
}
