import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './schema';

type Log = Pick<FastifyBaseLogger, 'warn'>;

export function openPostgres(connectionString: string, log?: Log): Db {
  // Counts and sums arrive as text otherwise.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = openPool({ connectionString, max: 10, connectionTimeoutMillis: 30_000 }, log);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function openPool(config: pg.PoolConfig, log?: Log): pg.Pool {
  return (
    // Without keep-alives, a connection to a machine that vanished would wait for ever.
    new pg.Pool({ ...config, keepAlive: true, keepAliveInitialDelayMillis: 10_000 })
      // An unheard error event would end the process; the pool replaces a broken connection by itself.
      .on('error', () => {})
      .on('connect', (client) =>
        client.on('error', (err) => log?.warn({ err }, 'Lost a database connection')),
      )
  );
}
