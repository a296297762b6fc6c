import type { ResidentForm } from '@smart-home/domain/schemas/moveIn';
import type { PairingInput } from '@smart-home/domain/schemas/pairing';
import { useSession } from './session';

// These outlive their screens but never reach the disk, and go at sign-out.

export type Scan = Pick<PairingInput, 'serial' | 'confirmed' | 'isSerial' | 'moved'>;

/** The last code sent for each task, by task id, for Retry. */
export const sentScans = new Map<string, Scan>();

/** Every barcode of the label last sent for each task, by task id, oldest first. */
export const sentLabels = new Map<string, { jobId: string; label: string[] }>();

/** What has been typed into each move-in form, by job id. */
export const residentDrafts = new Map<string, ResidentForm>();

useSession.subscribe(({ state }) => {
  if (state === 'signedIn') return;
  sentScans.clear();
  sentLabels.clear();
  residentDrafts.clear();
});
