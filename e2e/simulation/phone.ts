import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createSync, type SyncService } from '../../mobile/services/sync/sync';
import type { Ports, Storage } from '../../mobile/services/sync/ports';
import type { SyncState } from '../../mobile/services/sync/state';
import type { MemberClient } from '../../server/src/client/apiClient';
import type { TestServer } from '../../server/src/testing/server';
import { carry } from './online';

export interface Packet {
  method: string;
  /** Without `/api`. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
  /** An upload's. */
  onProgress?: (sent: number, total: number) => void;
}

export interface Answer {
  status: number;
  body: string;
  serverTime?: string | null;
}

export type Network = (packet: Packet) => Promise<Answer>;

export const NO_SIGNAL: Network = () => Promise.reject(new TypeError('Network request failed'));

/** The app's real sync code on a device made of memory, whose network, clock and timers a test controls. */
export class Phone {
  stored = new Map<string, string>();
  files = new Map<string, Uint8Array>();
  keychain = { token: null as string | null };
  /** Hands a packet to the real server. */
  readonly direct: Network = (packet) => carry(this.server.url, packet);
  network = this.direct;
  skewMs = 0;
  diskFull = false;
  /** How many characters storage holds. As in a browser, a write keeps the pairs that fitted. */
  quota = Infinity;
  /** Storage removals are lost, as when the app is killed halfway through a save. */
  dying = false;
  timers = new Set<{ run: () => void; delayMs: number }>();
  sync!: SyncService;
  /** Hears every change of the store, across restarts. */
  onState?: (state: SyncState, before: SyncState) => void;
  private life = { over: false };

  constructor(
    private readonly server: TestServer,
    /** What the camera takes next. */
    public jpeg: Uint8Array,
  ) {
    this.boot();
  }

  get member() {
    return this.sync.forMember()!;
  }

  get state() {
    return this.sync.store.getState();
  }

  get storedSize() {
    return [...this.stored].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  signIn({ email, password }: MemberClient) {
    return this.sync.signIn('POST /auth/login', { body: { email, password } });
  }

  /** Kills the app and starts it again. */
  async restart() {
    this.life.over = true;
    this.dying = false;
    this.timers.clear();
    this.boot();
    await this.sync.restore();
  }

  /** One full try at sending everything and fetching the server's changes. */
  async runSync() {
    await this.member.sendAll();
    await this.sync.forMember()?.pull();
    await this.sync.flush();
    await setImmediate();
  }

  fireTimers(matches: (delayMs: number) => boolean) {
    for (const timer of [...this.timers]) {
      if (matches(timer.delayMs) && this.timers.delete(timer)) timer.run();
    }
  }

  private boot() {
    const life = (this.life = { over: false });
    // A killed app's code may still be running here, but it can no longer touch anything.
    const alive =
      <Args extends unknown[], Result>(action: (...args: Args) => Result) =>
      async (...args: Args): Promise<Awaited<Result>> =>
        life.over ? new Promise(() => undefined) : await action(...args);
    const send = alive((packet: Packet) => this.network(packet));
    const storage: Storage = {
      getAllKeys: alive(() => [...this.stored.keys()]),
      multiGet: alive((keys) => keys.map((key) => [key, this.stored.get(key) ?? null] as const)),
      multiSet: alive((pairs) => {
        if (this.diskFull) throw new Error('database or disk is full');
        let used = this.quota === Infinity ? 0 : this.storedSize;
        for (const [key, value] of pairs) {
          used += value.length - (this.stored.get(key)?.length ?? -key.length);
          if (used > this.quota) throw new Error('QuotaExceededError');
          this.stored.set(key, value);
        }
      }),
      multiRemove: alive((keys) => keys.forEach((key) => this.dying || this.stored.delete(key))),
    };
    const ports: Ports = {
      baseUrl: '',
      storage,
      now: () => this.server.clock.now() + this.skewMs,
      newId: randomUUID,
      fetch: async (url, init) => {
        const answer = await send({ ...init, path: url.slice('/api'.length) } as Packet);
        const headers = new Headers({ 'x-server-time': answer.serverTime ?? '' });
        return { status: answer.status, headers, text: async () => answer.body } as Response;
      },
      tokenStore: {
        headers: {},
        read: alive(() => this.keychain.token),
        write: alive((token) => void (this.keychain.token = token)),
        clear: alive(() => void (this.keychain.token = null)),
      },
      photoFiles: {
        keep: alive((id) => {
          if (this.diskFull) throw new Error('No space left on device');
          this.files.set(id, this.jpeg);
        }),
        has: alive((id) => this.files.has(id)),
        copy: alive((id, newId) => void this.files.set(newId, this.files.get(id)!)),
        markUploaded: alive((id) => void this.files.delete(id)),
        remove: alive((id) => void this.files.delete(id)),
        upload: async (id, url, init) => {
          if (!this.files.has(id)) throw new Error('No such file');
          return send({ ...init, method: 'PUT', path: url.slice('/api'.length), body: this.files.get(id) });
        },
      },
      later: (run, delayMs) => {
        const timer = { run, delayMs };
        if (!life.over) this.timers.add(timer);
        return () => void this.timers.delete(timer);
      },
    };
    this.sync = createSync(ports);
    this.sync.store.subscribe((state, before) => life.over || this.onState?.(state, before));
  }
}
