import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../settings';
import { migrated } from './migrate';
import { migrations } from './migrations';
import { openPostgres } from './postgres';
import type { Db } from './schema';
import { openEmbedded } from './sqlite';

/** Connects, and brings the tables up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Settings, log: FastifyBaseLogger): Promise<Db> {
  return databaseUrl
    ? migrated(openPostgres(databaseUrl, log), migrations('postgres'))
    : migrated(openEmbedded(dataDir, 'server'), migrations('sqlite'));
}
