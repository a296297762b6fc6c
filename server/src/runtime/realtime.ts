import type { Server as HttpServer } from 'node:http';
import { hasRole } from '@smart-home/domain/rules/roles';
import type { Member } from '@smart-home/domain/schemas/account';
import type { ServerEvents } from '@smart-home/domain/schemas/sync';
import type { FastifyBaseLogger } from 'fastify';
import { Server } from 'socket.io';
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
  /** Drops this process's sockets, which then reconnect by themselves. */
  dropSockets(): void;
  /** Sends on the events in hand, and lets go of the database. */
  close(): Promise<void>;
}

interface Options {
  httpServer: HttpServer;
  /** Carries events between the processes that share a PostgreSQL database. */
  databaseUrl?: string;
  authenticate: (token: string) => Promise<Member>;
  log: FastifyBaseLogger;
}

const managersRoom = (orgId: string): string => `managers:${orgId}`;
const organizationRoom = (orgId: string): string => `organization:${orgId}`;
const memberRoom = (memberId: string): string => `member:${memberId}`;

export async function startRealtime({
  httpServer,
  databaseUrl,
  authenticate,
  log,
}: Options): Promise<Realtime> {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: 10_000 });
  const logFailure = (err: unknown): void => log.error({ err }, 'Realtime failed');
  const stopSharing = databaseUrl ? await shareEvents(io, databaseUrl, log) : undefined;

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const { id, orgId, role } = await authenticate(typeof token === 'string' ? token : '');
      await socket.join([memberRoom(id), organizationRoom(orgId)]);
      if (hasRole(role, 'manager')) await socket.join(managersRoom(orgId));
      next();
    } catch (error) {
      if (!(error instanceof ApiError)) logFailure(error);
      next(new Error(error instanceof ApiError ? error.code : 'server_error'));
    }
  });

  return {
    to: (orgId, ...assigneeIds) =>
      io.to([managersRoom(orgId), ...assigneeIds.filter((id) => id !== null).map(memberRoom)]),
    toEveryone: (orgId) => io.to(organizationRoom(orgId)),
    disconnect: (memberId) => io.in(memberRoom(memberId)).disconnectSockets(true),
    dropSockets: () => void io.engine.close(),
    close: async () => stopSharing?.(),
  };
}
