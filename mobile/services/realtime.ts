import type { ServerEvents } from '@smart-home/domain/schemas/sync';
import type { Socket } from 'socket.io-client';
import { API_URL } from './config';
import { sync } from './device';
import { markListsStale } from './staleLists';
import { currentJob, refreshJob } from './edits';

/** Long enough for the reply to this phone's own write to arrive, which makes the fetch needless. */
const JOB_DELAY_MS = 250;
/** A manager hears of every change in the organization, so lists are fetched at most this often. */
const LISTS_DELAY_MS = 1_000;
/** More jobs than this, as after a bulk assignment, come in a sync's pages. */
const MOST_SINGLE_FETCHES = 3;

interface JobEvent {
  jobId: string;
  version?: number;
  assigneeId?: string | null;
  draft?: boolean;
}

export interface Realtime {
  isConnected: () => boolean;
  /** Connects, unless the socket is up or reconnecting by itself. */
  connect: () => Promise<void>;
  close: () => void;
}

export function createRealtime(catchUp: () => void): Realtime {
  const timers = new Map<() => void, ReturnType<typeof setTimeout>>();
  let socket: Socket<ServerEvents> | undefined;
  let closed = false;

  /** The latest version announced of each job that this phone holds or should. */
  const announced = new Map<string, number>();

  /** Runs an action once, a while after it is first asked for. */
  function soon(action: () => void, delayMs: number): void {
    if (timers.has(action)) return;
    const run = (): void => {
      timers.delete(action);
      action();
    };
    timers.set(action, setTimeout(run, delayMs));
  }

  function fetchAnnounced(): void {
    const stale = [...announced].filter(([jobId, version]) => (currentJob(jobId)?.version ?? -1) < version);
    announced.clear();
    if (stale.length > MOST_SINGLE_FETCHES) void sync.forMember()?.pull();
    else for (const [jobId] of stale) void refreshJob(jobId);
  }

  function onJobChanged({ jobId, version = Infinity, assigneeId, draft }: JobEvent): void {
    if (!draft) soon(markListsStale, LISTS_DELAY_MS);
    if (!currentJob(jobId) && assigneeId !== sync.session.getState().member?.id) return;
    announced.set(jobId, Math.max(version, announced.get(jobId) ?? 0));
    soon(fetchAnnounced, JOB_DELAY_MS);
  }

  function onOrganizationChanged(): void {
    void sync.forMember()?.pull();
    markListsStale('all');
  }

  async function open(): Promise<void> {
    // Loaded late, to keep it out of the app's start.
    const { io } = await import('socket.io-client');
    if (closed || socket) return;
    socket = io(API_URL || undefined, {
      // HTTP polling would need sticky sessions; where WebSocket is blocked, the app polls by itself.
      transports: ['websocket'],
      auth: (done) =>
        void sync.accessToken().then(
          (token) => done({ token }),
          () => socket?.disconnect(),
        ),
    });
    socket.on('connect', catchUp);
    // The server closes a socket whose session has ended, and the next call learns why.
    socket.on('disconnect', (reason) => reason === 'io server disconnect' && soon(catchUp, JOB_DELAY_MS));
    socket.on('organization:updated', () => soon(onOrganizationChanged, JOB_DELAY_MS));
    socket.on('job:updated', onJobChanged);
    socket.on('pairing:updated', onJobChanged);
    socket.on('qa:submitted', () => soon(markListsStale, LISTS_DELAY_MS));
  }

  return {
    isConnected: () => socket?.connected ?? false,
    async connect() {
      if (!socket) await open().catch(() => undefined);
      else if (!socket.active && !closed) socket.connect();
    },
    close() {
      closed = true;
      timers.forEach((timer) => clearTimeout(timer));
      socket?.disconnect();
    },
  };
}
