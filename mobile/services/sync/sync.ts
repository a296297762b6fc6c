import type { Input } from '@smart-home/domain/api/call';
import { todayIn } from '@smart-home/domain/rules/dates';
import type { Session } from '@smart-home/domain/schemas/account';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createClock } from './clock';
import { createDisk, decode, type Disk } from './disk';
import { EDIT, folderOf } from './records';
import { createLogin, type Login, readClaims } from './login';
import type { Ports } from './ports';
import { signedOut } from './requestError';
import {
  type Account,
  type DeviceState,
  EMPTY_STATE,
  photoIdOf,
  type QueuedEdit,
  type SessionState,
  type SyncState,
} from './state';
import { type Api, createTransport } from './transport';
import { createMemberSync, type MemberSync } from './memberSync';

const DEVICE = 'device/';
const ACCOUNT = 'account';
const SIGNED_OUT = { state: 'signedOut', member: null, organization: null } as const;

/** The routes that reply with a session. */
type SignInRoute = `POST /auth/${'register' | 'login' | 'magic-link/verify' | 'invite/accept'}`;

export interface SyncService {
  session: StoreApi<SessionState>;
  store: StoreApi<SyncState>;
  device: StoreApi<DeviceState>;
  /** As the signed-in member, if there is one. */
  api: Api;
  accessToken: () => Promise<string>;
  serverNow: () => number;
  forMember: () => MemberSync | undefined;
  /** Opens the last member's work from disk, with no network. */
  restore: () => Promise<void>;
  signIn: <Name extends SignInRoute>(name: Name, input: Input<Name, string>) => Promise<void>;
  signOut: () => Promise<void>;
  /** Signs a deleted account out, and removes all that the phone holds of it, unsent work included. */
  erase: (memberId: string) => Promise<void>;
  /** In the background timers stop, so everything is saved and sent at once. */
  setInBackground: (inBackground: boolean) => void;
  /** Starts sending the queue, and resolves when the server's changes are in. Never rejects. */
  run: () => Promise<void>;
  flush: () => Promise<void>;
  /** For drafts, which are kept under their member's folder. */
  disk: Pick<Disk, 'read' | 'write'>;
  /** Follows a write that another browser tab made to the shared storage. */
  notice: (key: string, text: string | null) => void;
}

export function createSync(ports: Ports): SyncService {
  const session = createStore<SessionState>(() => ({ ...SIGNED_OUT, state: 'loading' }));
  const store = createStore<SyncState>(() => EMPTY_STATE);
  const device = createStore<DeviceState>(() => ({ online: true, inBackground: false, saveState: 'saved' }));
  const disk = createDisk(ports.storage, (saveState) => device.setState({ saveState }));
  const clock = createClock(ports.now, disk, DEVICE);
  const transport = createTransport(ports, { onReach, onServerTime: clock.correct });
  let active: { login: Login; memberSync: MemberSync } | undefined;
  /** The last member's calls that can still set or clear the browser's cookie. */
  let leaving: Promise<unknown> = Promise.resolve();

  function onReach(online: boolean): void {
    if (online === device.getState().online) return;
    device.setState({ online });
    if (online) void active?.memberSync.sendDue();
  }

  function updateAccount({ member, organization }: Account): void {
    const next = replaceEqualDeep<SessionState>(session.getState(), {
      state: 'signedIn',
      member,
      organization,
    });
    if (next === session.getState()) return;
    disk.write(DEVICE + ACCOUNT, { member, organization });
    session.setState(next);
  }

  function accountOf({ member, organization, accessToken }: Session): Account {
    return { member: { ...member, role: readClaims(accessToken).role }, organization };
  }

  async function open(account: Account, accessToken?: string): Promise<void> {
    const { member } = account;
    const records = await disk.read(folderOf(member.id));
    close();
    const login = createLogin({
      memberId: member.id,
      accessToken,
      transport,
      tokenStore: ports.tokenStore,
      serverNow: clock.now,
      onRenewed: (renewed) => updateAccount(accountOf(renewed)),
      onRefused: (removal) => void (removal ? erase(member.id, removal) : forget()).catch(() => undefined),
    });
    const memberSync = createMemberSync({
      member,
      ports,
      disk,
      device,
      store,
      api: login.api,
      serverNow: clock.now,
      today: () => todayIn(session.getState().organization ?? account.organization, clock.now()),
      onAccount: updateAccount,
    });
    active = { login, memberSync };
    memberSync.absorb(records);
    session.setState({ state: 'signedIn', ...account }, true);
  }

  function close(reason?: string): void {
    if (!active) return;
    active.memberSync.close();
    leaving = active.login.end();
    active = undefined;
    session.setState({ ...SIGNED_OUT, reason });
    store.setState(EMPTY_STATE);
  }

  async function forget(reason?: string): Promise<void> {
    active?.memberSync.forgetCache();
    close(reason);
    disk.write(DEVICE + ACCOUNT, undefined);
    await Promise.allSettled([disk.flush(), ports.tokenStore.clear()]);
  }

  async function erase(memberId: string, reason?: string): Promise<void> {
    if (session.getState().member?.id === memberId) await forget(reason);
    const edits = (await disk.read(folderOf(memberId) + EDIT)).values() as Iterable<QueuedEdit>;
    await Promise.allSettled(
      [...edits].flatMap((queued) => photoIdOf(queued) ?? []).map(ports.photoFiles.remove),
    );
    await disk.erase(folderOf(memberId));
  }

  async function run(): Promise<void> {
    void disk.flush();
    void active?.memberSync.sendDue();
    await active?.memberSync.pull();
  }

  return {
    session,
    store,
    device,
    run,
    disk,
    flush: disk.flush,
    serverNow: clock.now,
    forMember: () => active?.memberSync,
    api: (name, ...input) => (active?.login.api ?? transport())(name, ...input),
    accessToken: () => active?.login.accessToken() ?? Promise.reject(signedOut()),
    async restore() {
      try {
        const records = await disk.read(DEVICE);
        clock.restore(records);
        const account = records.get(ACCOUNT) as Account | undefined;
        if (account) await open(account);
      } finally {
        if (!active) session.setState(SIGNED_OUT);
      }
    },
    async signIn(name, input) {
      await leaving;
      const reply = await transport()<SignInRoute>(name, input);
      if (active) await forget();
      await ports.tokenStore.write(reply.refreshToken);
      const account = accountOf(reply);
      disk.write(DEVICE + ACCOUNT, account);
      await open(account, reply.accessToken);
    },
    erase,
    setInBackground(inBackground) {
      device.setState({ inBackground });
      if (!inBackground) return;
      void disk.flush();
      void active?.memberSync.sendAll();
    },
    async signOut() {
      const refreshToken = await ports.tokenStore.read().catch(() => null);
      // After a refused token they stay, since a restored server refuses tokens too.
      active?.memberSync.forgetReceipts();
      await forget();
      const body = refreshToken ? { refreshToken } : {};
      // Signing out works with no signal, so telling the server is best effort.
      leaving = leaving.then(() => transport()('POST /auth/logout', { body })).catch(() => null);
    },
    notice(storedKey, text) {
      const [key, value] = decode(storedKey, text) ?? [];
      const { member } = session.getState();
      if (key === DEVICE + ACCOUNT) {
        const account = value as Account | undefined;
        if (account?.member.id === member?.id) return;
        close();
        if (account) void open(account);
      } else if (member && key?.startsWith(folderOf(member.id))) {
        active?.memberSync.absorb(new Map([[key.slice(folderOf(member.id).length), value]]));
      }
    },
  };
}
