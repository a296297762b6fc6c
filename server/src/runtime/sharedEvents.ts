import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { PoolClient } from 'pg';
import type { Namespace, Server } from 'socket.io';
import { ClusterAdapter, type ClusterMessage } from 'socket.io-adapter';
import { openPool } from '../db/postgres';

const CHANNEL = 'socket_events';
const RETRY_MS = 500;
const PATIENCE_MS = 5_000;

/**
 * Passes events and disconnections between the processes that share a PostgreSQL database, and gives the function
 * that ends this. Socket.IO's own adapter for PostgreSQL does not recover from a restart of the database.
 */
export async function shareEvents(
  io: Server,
  connectionString: string,
  log: FastifyBaseLogger,
  afterGap: () => void,
): Promise<() => Promise<void>> {
  // One connection listens and one sends, apart from those that requests wait for.
  const pool = openPool(
    { connectionString, max: 2, connectionTimeoutMillis: PATIENCE_MS, query_timeout: PATIENCE_MS },
    log,
  );
  const unsent: string[] = [];
  let sending = Promise.resolve();

  async function send(): Promise<void> {
    await pool
      .query('select pg_notify($1, message) from unnest($2::text[]) as message', [CHANNEL, unsent.splice(0)])
      .catch((err: unknown) => log.warn({ err }, 'Could not pass events to the other processes'));
  }

  class Adapter extends ClusterAdapter {
    constructor(namespace: Namespace) {
      super(namespace);
    }

    readonly hear = (payload = ''): void => this.onMessage(JSON.parse(payload));

    // It does not wait, so this process's own sockets are told whatever state the database is in.
    protected async doPublish(message: ClusterMessage): Promise<string> {
      if (unsent.push(JSON.stringify(message)) === 1) sending = sending.then(send);
      return '';
    }

    protected doPublishResponse(): never {
      throw new Error('The processes ask each other nothing');
    }
  }
  io.adapter(Adapter);

  const closing = new AbortController();
  let listener: PoolClient | undefined;

  async function listen(): Promise<void> {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload }) => (io.sockets.adapter as Adapter).hear(payload));
      await client.query(`listen ${CHANNEL}`);
      closing.signal.throwIfAborted();
    } catch (error) {
      client.release(true);
      throw error;
    }
    listener = client.once('end', listenAgain);
  }

  function stopListening(): void {
    listener?.off('end', listenAgain).release(true);
    listener = undefined;
  }

  async function listenAgain(): Promise<void> {
    stopListening();
    while (!listener && !closing.signal.aborted) await listen().catch(() => sleep(RETRY_MS));
    // What the others sent meanwhile is gone. This event makes every phone catch up.
    io.local.emit('organization:updated', {});
    afterGap();
  }

  async function close(): Promise<void> {
    closing.abort();
    stopListening();
    await sending;
    await pool.end();
  }

  await listen();
  return close;
}
