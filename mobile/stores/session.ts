import type { Member, Organization } from '@smart-home/domain/schemas/account';
import { useStore, type StoreApi, type UseBoundStore } from 'zustand';
import { sync } from '@/services/device';
import type { Account, SessionState } from '@/services/sync/state';
import { goLive } from '@/services/live';
import { pruneCopies } from '@/services/photos/offlineCopies';
import { recoverPhotos } from '@/services/photos/recover';

function useSessionState<Slice>(select: (session: SessionState) => Slice = (all) => all as Slice): Slice {
  return useStore(sync.session, select);
}

export const useSession: UseBoundStore<StoreApi<SessionState>> = Object.assign(useSessionState, sync.session);

// Signed-in screens render once more while they leave, so the last account outlives its session.
let lastAccount: Account | undefined;
// A restored session can be refused before its first screen has finished rendering.
sync.session.subscribe((session) => {
  if (session.state === 'signedIn') lastAccount = session;
  if (session.reason) pruneCopies().catch(() => undefined);
});

function accountOf(session: SessionState): Account {
  if (session.state === 'signedIn') lastAccount = session;
  if (!lastAccount) throw new Error('This screen needs a signed-in member');
  return lastAccount;
}

export function useMember(): Member {
  return useSession((session) => accountOf(session).member);
}

export function useOrganization(): Organization {
  return useSession((session) => accountOf(session).organization);
}

/** Opens the last member's work from disk, with no network, and starts syncing. */
export async function restoreSession(): Promise<void> {
  goLive();
  await sync.restore();
  // If the task has closed meanwhile, the photo has nowhere to go.
  recoverPhotos().catch(() => undefined);
}

/** Makes an auth call that replies with a session, and signs its member in. */
export const startSession: typeof sync.signIn = (name, input) => {
  goLive();
  return sync.signIn(name, input);
};

export async function signOut(): Promise<void> {
  await sync.signOut();
  await Promise.allSettled([pruneCopies()]);
}

/** For an account that was just deleted: nothing of it stays on the phone, unsent work included. */
export async function eraseAccount(memberId: string): Promise<void> {
  await sync.erase(memberId);
  await signOut();
}
