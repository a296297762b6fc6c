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

interface JobEvent {
  jobId: string;
  version?: number;
  draft?: boolean;
}

export interface Realtime {
  isConnected: () => boolean;
  /** Connects, unless the socket is up or reconnecting by itself. */
  connect: () => Promise<void>;
  close: () => void;
}

export function createRealtime(catchUp: () => void): Realtime {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let socket: Socket<ServerEvents> | undefined;
  let closed = false;

  /** Runs the latest action given under a key, once, a while after the first. */
  const actions = new Map<string, () => unknown>();
  function soon(key: string, delayMs: number, action: () => unknown): void {
    actions.set(key, action);
    if (timers.has(key)) return;
    const run = (): void => {
      actions.get(key)?.();
      actions.delete(key);
      timers.delete(key);
    };
    timers.set(key, setTimeout(run, delayMs));
  }

  function onJobChanged({ jobId, version = Infinity, draft }: JobEvent): void {
    if (!draft) soon('lists', LISTS_DELAY_MS, markListsStale);
    if (currentJob(jobId)) {
      soon(jobId, JOB_DELAY_MS, () => (currentJob(jobId)?.version ?? 0) < version && refreshJob(jobId));
    } else if (!draft) {
      // A job that the phone does not hold may be a new assignment.
      soon('assignments', LISTS_DELAY_MS, () => sync.forMember()?.pull());
    }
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
    socket.on('organization:updated', () => soon('organization', JOB_DELAY_MS, onOrganizationChanged));
    socket.on('job:updated', onJobChanged);
    socket.on('pairing:updated', onJobChanged);
    socket.on('qa:submitted', () => soon('lists', LISTS_DELAY_MS, markListsStale));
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
