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

export interface PairingRequest extends PlatformUnit {
  /** The whole setup code or serial, secret included. */
  code: string;
  deviceCategory: string;
}

export type PairingAnswer =
  | { state: 'pending' }
  | { state: 'paired'; deviceId: string; deviceName: string }
  | { state: 'failed'; message: string };

export interface MoveInRequest extends PlatformUnit {
  firstName: string;
  lastName: string;
  email: string | null;
  phone: string | null;
  moveInDate: string;
}

export type MoveInAnswer = { state: 'done' } | { state: 'failed'; message: string };

/** One organization's link to the smart home platform. Every call rejects only with a PlatformError. */
export interface Platform {
  /** `demo` says that no real device or resident is behind this platform. */
  testCredentials(): Promise<{ demo: boolean }>;
  resolveUnit(address: UnitAddress): Promise<PlatformUnit>;
  /** The key also names the pairing, so it can be read even when this reply is lost. */
  startPairing(key: string, request: PairingRequest): Promise<PairingAnswer>;
  /** Null when the platform never received that key. */
  readPairing(key: string): Promise<PairingAnswer | null>;
  moveIn(key: string, request: MoveInRequest): Promise<MoveInAnswer>;
}

const MESSAGES = {
  unauthorized: 'The platform refused the API key. Ask an admin to check Integration Settings.',
  busy: 'The platform is busy. Wait a minute, then try again.',
  down: 'The platform is having trouble. Try again in a few minutes.',
  unreachable: 'The platform cannot be reached. Try again, and tell an admin if it keeps happening.',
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
