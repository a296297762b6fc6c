export interface UnitAddress {
  /** `id` is ours; `platformId` is null until the platform has named the property once. */
  property: { id: string; platformId: string | null; name: string; addressLine: string; city: string };
  unitLabel: string;
}

/** A unit, in the platform's own ids. */
export interface PlatformUnit {
  propertyId: string;
  unitId: string;
}

/** What a platform may offer beyond the five basic calls. Use one only where the platform announces it. */
export const PLATFORM_FEATURES = ['pending-message', 'cancel', 'remove', 'move', 'change-move-in'] as const;
export type PlatformFeature = (typeof PLATFORM_FEATURES)[number];

export interface Account {
  /** No real device or resident is behind this platform. */
  demo: boolean;
  features: PlatformFeature[];
}

export interface PairingRequest extends PlatformUnit {
  /** The whole setup code or serial, secret included. */
  code: string;
  deviceCategory: string;
  /** Take the device from another unit. A platform without the `move` feature does so unasked. */
  move?: boolean;
}

export interface PlatformDevice {
  deviceId: string;
  deviceName: string;
}

export interface DeviceInUnit extends PlatformUnit {
  deviceId: string;
}

/** `message` says what the installer should do now. */
export interface Pending {
  state: 'pending';
  message?: string;
}

export interface Failed {
  state: 'failed';
  message: string;
}

export interface Paired extends PlatformDevice {
  state: 'paired';
  /** The unit that this pairing took the device from. */
  movedFrom?: PlatformUnit;
  /** The device has since been moved or removed, so this answer no longer says where it is. */
  left?: boolean;
}

export interface FailedPairing extends Failed {
  /** The device is in this other unit and stays there, because the request had no `move`. */
  elsewhere?: DeviceInUnit;
  /** A device that joined the unit but cannot serve the task. It stays until it is removed. */
  stray?: PlatformDevice;
}

export type PairingAnswer = Pending | Paired | FailedPairing;
export type RemovalAnswer = Pending | { state: 'removed' } | Failed;

export interface MoveInRequest extends PlatformUnit {
  firstName: string;
  lastName: string;
  email: string | null;
  phone: string | null;
  moveInDate: string;
  /** The organization's IANA zone, in which `moveInDate` begins. */
  timeZone?: string;
}

export interface MoveInCorrection extends MoveInRequest {
  /** From 1, and higher with each correction, so that a delayed one cannot undo a later one. */
  revision: number;
}

export type MoveInAnswer = { state: 'done' } | Failed;

/**
 * One organization's link to the smart home platform. Every call is safe to repeat, and rejects only
 * with a PlatformError.
 */
export interface Platform {
  testCredentials(): Promise<Account>;
  resolveUnit(address: UnitAddress): Promise<PlatformUnit>;
  /** The key also names the pairing, so it can be read even when this reply is lost. */
  startPairing(key: string, request: PairingRequest): Promise<PairingAnswer>;
  /** Null when the platform never received that key. */
  readPairing(key: string): Promise<PairingAnswer | null>;
  moveIn(key: string, request: MoveInRequest): Promise<MoveInAnswer>;
  /** Needs `cancel`. `failed` means stopped, `paired` that the device joined first, `pending` to ask again. */
  cancelPairing(key: string): Promise<PairingAnswer>;
  /** Needs `remove`. Repeat it under the same key while it is pending. */
  removeDevice(key: string, device: DeviceInUnit): Promise<RemovalAnswer>;
  /** Needs `change-move-in`. `key` is the move-in's, which need not have arrived. `failed` changes nothing. */
  correctMoveIn(key: string, correction: MoveInCorrection): Promise<MoveInAnswer>;
  /** Needs `change-move-in`. After `done` the move-in has no effect, even if it arrives later. */
  withdrawMoveIn(key: string): Promise<MoveInAnswer>;
}

const MESSAGES = {
  unauthorized: 'The platform refused the API key. Ask an admin to check Integration Settings.',
  busy: 'The platform is busy. Wait a minute, then try again.',
  down: 'The platform is having trouble. Try again in a few minutes.',
  unreachable: 'The platform cannot be reached. Try again, and tell an admin if it keeps happening.',
  cut_off: 'The connection to the platform was lost. Try again, and tell an admin if it keeps happening.',
  timeout: 'The platform did not answer in time. Try again in a minute.',
  malformed: 'The platform’s reply could not be read. Try again, and tell an admin if it keeps happening.',
  not_found: 'The platform does not know this request. Ask an admin to check the platform’s address.',
  refused: 'The platform refused the request. Check the details, or ask a manager.',
} as const;

export type PlatformFault = keyof typeof MESSAGES;

const ADMIN_FAULTS: PlatformFault[] = ['unauthorized', 'not_found'];

/** A call that brought no answer. The message is written for an installer. */
export class PlatformError extends Error {
  constructor(
    readonly fault: PlatformFault,
    message: string = MESSAGES[fault],
  ) {
    super(message);
    this.name = 'PlatformError';
  }

  /** This call certainly did nothing. An earlier one under the same key still may have. */
  get hadNoEffect(): boolean {
    return this.fault === 'unreachable' || this.fault === 'refused';
  }

  /** For while the server is still trying, when "try again" would be the wrong advice. */
  get whileRetrying(): string {
    return ADMIN_FAULTS.includes(this.fault) ? this.message : this.message.replace(/\. .*/, '.');
  }
}

/** Hands a PlatformError back as a value, because to most callers it is one more outcome. */
export async function orFault<Answer>(call: Promise<Answer>): Promise<Answer | PlatformError> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof PlatformError) return error;
    throw error;
  }
}
