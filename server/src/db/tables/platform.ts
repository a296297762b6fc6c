import type { MoveInStatus, Resident } from '@smart-home/domain/schemas/moveIn';
import type { DeviceAlert, Pairing } from '@smart-home/domain/schemas/pairing';
import type { Flag, Json } from './values';

/** The platform's ids for the unit that a request went to. Null until it is sent. */
export interface UnitColumns {
  platformPropertyId: string | null;
  platformUnitId: string | null;
}

export interface PlatformTables {
  /** A row outlives its task, since its device may still join. */
  pairings: Required<Pairing> &
    UnitColumns & {
      jobId: string;
      orgId: string;
      /** Orders a task's pairings. */
      attempt: number;
      requestedBy: string;
      /** The job's label when this was sent. 0.1.0 kept none. */
      unitLabel: string | null;
      /** The serial in one spelling. Null for a masked code, which names no device. */
      deviceKey: string | null;
      /** The label had a secret part, which the platform's messages might quote. */
      hasSecret: Flag;
      /** The installer confirmed that the device was moved from another task. */
      moved: Flag;
      /** The platform may yet report success, even after a timeout or a cancel. */
      awaited: Flag;
    };
  /** Where the platform has each device. A device has one row, beside any that are `taken`. */
  devices: Omit<DeviceAlert, 'state'> &
    UnitColumns & {
      jobId: string;
      orgId: string;
      state: DeviceAlert['state'] | 'serving' | 'removed';
      /** When it came into this state. */
      since: string;
      deviceKey: string | null;
      /** When its newest pairing was requested. The answer to an older one is old news. */
      pairedAt: string;
      removalKey: string | null;
      removedBy: string | null;
    };
  moveIns: Omit<MoveInStatus, 'change' | 'withdrawn'> &
    Resident &
    UnitColumns & {
      jobId: string;
      /** Orders a job's move-ins. */
      attempt: number;
      /** Kept, so that a resend has the same body. 0.1.0 sent none. */
      timeZone: string | null;
      /** The platform's words. They can name the resident, so they stay out of `message`, which phones cache. */
      refusal: string | null;
      requestedBy: string;
      requestedAt: string;
      /** How many calls may have reached the platform. */
      sends: number;
      change: NonNullable<MoveInStatus['change']> | null;
      changedBy: string | null;
      changedAt: string | null;
      /** The details of a correction that has no answer yet, and its number. */
      correction: Json | null;
      revision: number;
      withdrawn: Flag;
    };
}
