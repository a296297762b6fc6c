import type { FastifyBaseLogger } from 'fastify';
import type { AccessTokens } from './features/auth/accessTokens';
import type { Background } from './background';
import type { Db } from './db/schema';
import type { Realtime } from './realtime';
import type { Secret } from './secret';
import type { Settings } from './settings';

/** Everything that a feature may use. */
export interface Context {
  settings: Settings;
  /** For reads. Writes go through `write`, and must not touch this handle while they run. */
  db: Db;
  /** The only clock, in epoch milliseconds. */
  now: () => number;
  secret: Secret;
  accessTokens: AccessTokens;
  realtime: Realtime;
  background: Background;
  log: FastifyBaseLogger;
  /** PUBLIC_URL, or else the address that the server listens on. */
  publicUrl: () => string;
}
