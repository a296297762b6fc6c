import type { MoveInStatus } from '@smart-home/domain/schemas/moveIn';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { Flag } from './values';

export interface PlatformTables {
  pairings: Pairing & {
    jobId: string;
    orgId: string;
    /** Orders a task's pairings. */
    attempt: number;
    requestedBy: string;
    /** The serial in one spelling. Null for a masked code, which names no device. */
    deviceKey: string | null;
    /** The label had a secret part, which the platform's messages might quote. */
    hasSecret: Flag;
    /** The installer confirmed that the device was moved from another task. */
    moved: Flag;
    /** The platform may yet report success, even after the attempt has timed out. */
    awaited: Flag;
    /** Its device is the one that satisfies the task now. */
    holdsDevice: Flag;
  };
  moveIns: MoveInStatus & {
    jobId: string;
    /** Orders a job's move-ins. */
    attempt: number;
    firstName: string;
    lastName: string;
    email: string | null;
    phone: string | null;
    /** The platform's words. They can name the resident, so they stay out of `message`, which phones cache. */
    refusal: string | null;
    requestedBy: string;
    requestedAt: string;
  };
}
