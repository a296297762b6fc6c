import type { ResidentForm } from '@smart-home/domain/schemas/moveIn';
import type { PairingInput } from '@smart-home/domain/schemas/pairing';
import { useSession } from './session';

// These outlive their screens but never reach the disk, and go at sign-out.

export type Scan = Pick<PairingInput, 'serial' | 'confirmed' | 'moved'>;

/** The last code sent for each task, by task id, for Retry. */
export const sentScans = new Map<string, Scan>();

/** What has been typed into each move-in form, by job id. */
export const residentDrafts = new Map<string, ResidentForm>();

useSession.subscribe(({ state }) => {
  if (state === 'signedIn') return;
  sentScans.clear();
  residentDrafts.clear();
});
