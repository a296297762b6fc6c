import type { Role } from '@smart-home/domain/schemas/account';
import type { Generated } from 'kysely';
import type { Flag, Json } from './values';

export interface AccountTables {
  organizations: {
    id: string;
    name: string;
    timeZone: string;
    /** Encrypted. Null until the organization is linked. */
    platformKey: string | null;
    platformKeyRefused: Generated<Flag>;
    platformDemo: Generated<Flag>;
    /** Unique, so that of two simultaneous first registrations only one succeeds. */
    founding: 1 | null;
    createdAt: string;
  };
  users: { id: string; email: string; passwordHash: string };
  members: {
    id: string;
    orgId: string;
    userId: string;
    displayName: string;
    email: string;
    role: Role;
    active: Flag;
  };
  sessions: {
    id: string;
    tokenHash: string;
    nextTokenHash: string | null;
    memberId: string;
    /** After a sign-in by link: until when it may set a password without the current one. */
    recoveryUntil: string | null;
    /** It set the password that is now in use. */
    setPassword: Generated<Flag>;
    expiresAt: string;
  };
  invites: {
    id: string;
    orgId: string;
    email: string;
    role: Role;
    tokenHash: string;
    invitedBy: string;
    emailed: Generated<Flag>;
    expiresAt: string;
  };
  signInLinks: { tokenHash: string; memberId: string; expiresAt: string };
  setupLinks: { tokenHash: string };
  /** Emails and network addresses are in these two only as keyed hashes. */
  attempts: { emailKey: string; counter: string; count: number; expiresAt: string };
  knownAddresses: { addressKey: string; memberId: string; expiresAt: string };
  deletionRequests: { id: string; userId: string; requestedAt: string; state: 'open' | 'done' };
  idempotencyKeys: { memberId: string; key: string; fingerprint: string; outcome: Json; expiresAt: string };
}
