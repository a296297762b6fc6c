import type { Server as HttpServer } from 'node:http';
import { hasRole } from '@smart-home/domain/rules/roles';
import type { Member } from '@smart-home/domain/schemas/account';
import type { ServerEvents } from '@smart-home/domain/schemas/sync';
import type { FastifyBaseLogger } from 'fastify';
import { Server, type Socket } from 'socket.io';
import type { Db } from '../db/schema';
import { type Caller, readCaller } from '../http/caller';
import { ApiError } from '../http/errors';
import { shareEvents } from './sharedEvents';

export interface Audience {
  emit<Name extends keyof ServerEvents>(name: Name, ...event: Parameters<ServerEvents[Name]>): unknown;
}

export interface Realtime {
  /** An organization's managers and the given installers: those who may see a job. */
  to(orgId: string, ...assigneeIds: (string | null)[]): Audience;
  toEveryone(orgId: string): Audience;
  /** Closes a member's sockets, in every process. */
  disconnect(memberId: string): void;
  disconnectSession(sessionId: string): void;
  /** Makes a member's open sockets hear what their new role may, in every process. */
  followRole(member: Pick<Member, 'id' | 'orgId' | 'role'>): void;
  /** Drops this process's sockets, which then reconnect by themselves. */
  dropSockets(): void;
  /** Sends on the events in hand, and lets go of the database. */
  close(): Promise<void>;
}

interface Options {
  httpServer: HttpServer;
  /** Carries events between the processes that share a PostgreSQL database. */
  databaseUrl?: string;
  db: Db;
  authenticate: (token: string) => Promise<Caller>;
  log: FastifyBaseLogger;
}

const managersRoom = (orgId: string): string => `managers:${orgId}`;
const organizationRoom = (orgId: string): string => `organization:${orgId}`;
const memberRoom = (memberId: string): string => `member:${memberId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

export async function startRealtime({
  httpServer,
  databaseUrl,
  db,
  authenticate,
  log,
}: Options): Promise<Realtime> {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: 10_000 });
  const logFailure = (err: unknown): void => log.error({ err }, 'Realtime failed');

  /** For a socket that may have missed the end of its session, or a change of role. */
  async function closeIfOutdated(socket: Socket): Promise<void> {
    try {
      const { orgId, role } = await readCaller(db, socket.data.sessionId);
      if (socket.rooms.has(managersRoom(orgId)) !== hasRole(role, 'manager')) socket.disconnect(true);
    } catch (error) {
      if (error instanceof ApiError) socket.disconnect(true);
      else logFailure(error);
    }
  }
  const afterGap = (): void => io.sockets.sockets.forEach(closeIfOutdated);
  const stopSharing = databaseUrl ? await shareEvents(io, databaseUrl, log, afterGap) : undefined;

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const { id, orgId, role, sessionId } = await authenticate(typeof token === 'string' ? token : '');
      socket.data.sessionId = sessionId;
      await socket.join([sessionRoom(sessionId), memberRoom(id), organizationRoom(orgId)]);
      if (hasRole(role, 'manager')) await socket.join(managersRoom(orgId));
      next();
    } catch (error) {
      if (!(error instanceof ApiError)) logFailure(error);
      next(new Error(error instanceof ApiError ? error.code : 'server_error'));
    }
  });
  // Until it is connected, nothing sent to its rooms reaches a socket.
  io.on('connection', closeIfOutdated);

  return {
    to: (orgId, ...assigneeIds) =>
      io.to([managersRoom(orgId), ...assigneeIds.filter((id) => id !== null).map(memberRoom)]),
    toEveryone: (orgId) => io.to(organizationRoom(orgId)),
    disconnect: (memberId) => io.in(memberRoom(memberId)).disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(sessionRoom(sessionId)).disconnectSockets(true),
    followRole({ id, orgId, role }) {
      const sockets = io.in(memberRoom(id));
      if (hasRole(role, 'manager')) sockets.socketsJoin(managersRoom(orgId));
      else sockets.socketsLeave(managersRoom(orgId));
    },
    dropSockets: () => void io.engine.close(),
    close: async () => stopSharing?.(),
  };
}
