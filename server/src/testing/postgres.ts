import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, where they are installed. */
export const POSTGRES_BIN = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : []),
].find((folder) => existsSync(join(folder, 'initdb')));

export interface Cluster {
  /** Of its one database, which starts empty. */
  url: string;
  /** `immediate` is a crash. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes its files. */
  remove(): Promise<void>;
}

/** A PostgreSQL server of the caller's own, on a free loopback port. */
export async function startCluster({ durable = false } = {}): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'smart-home-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  async function run(program: string, ...args: string[]): Promise<void> {
    await promisify(execFile)(join(POSTGRES_BIN ?? '', program), ['-D', 'db', ...args], {
      cwd: folder,
      ...user,
    });
  }

  await run('initdb', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=${durable}`;
  const cluster: Cluster = {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    stop: (mode) => run('pg_ctl', '-m', mode, 'stop'),
    start: () => run('pg_ctl', '-l', 'log', '-o', options, 'start'),
    remove: () => cluster.stop('immediate').finally(() => rm(folder, { recursive: true })),
  };
  await cluster.start();
  return cluster;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
