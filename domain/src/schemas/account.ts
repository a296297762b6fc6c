import * as z from 'zod';
import { isNamedZone } from '../rules/dates';
import { LIMITS } from '../rules/limits';
import { ROLES } from '../rules/roles';
import { email, line } from './fields';

const roleSchema = z.enum(ROLES, 'Choose a role');
export type Role = z.infer<typeof roleSchema>;

export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  utcOffsetMinutes: z.number(),
  platformLinked: z.boolean(),
  /** The stored key did not work when it was last used. */
  platformKeyRefused: z.boolean(),
  /** True when the link is to the stand-in, so results are labelled "Demo platform". */
  platformDemo: z.boolean(),
  createdAt: z.string(),
});
export type Organization = z.infer<typeof organizationSchema>;

export const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  member: memberSchema,
  organization: organizationSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** What the sign-in screen needs to know before anyone is signed in. */
export const healthSchema = z.object({
  status: z.literal('ok'),
  signupOpen: z.boolean(),
  /** There is no organization yet, and only the link that the server printed can create it. */
  needsSetupLink: z.boolean(),
  emailSetUp: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;

export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  requestedAt: z.string(),
  state: z.enum(['open', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const password = z
  .string('Enter a password')
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);
export const newPassword = password.min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`);
const displayName = line('Enter your name');
export const token = z.string('The link is incomplete').trim().min(1, 'The link is incomplete').max(200);

export const loginInput = z.object({ email, password: password.min(1, 'Enter your password') });
export type LoginInput = z.infer<typeof loginInput>;

const timeZone = line('Choose a time zone', 64).refine(
  isNamedZone,
  'Choose a time zone such as America/Chicago',
);
export const organizationInput = z.object({ timeZone });

export const registerInput = z.object({
  organizationName: line('Enter the organization’s name'),
  timeZone,
  displayName,
  email,
  password: newPassword,
  /** From the setup link, where the server needs one. */
  token: token.optional(),
});
export type RegisterInput = z.infer<typeof registerInput>;

export const roleInput = z.object({ role: roleSchema });

export const inviteInput = z.object({ email, role: roleSchema });
export type InviteInput = z.infer<typeof inviteInput>;

export const acceptInviteInput = z.object({ token, displayName, password: newPassword });
export type AcceptInviteInput = z.infer<typeof acceptInviteInput>;

export const inviteSchema = z.object({
  id: z.string(),
  token: z.string(),
  link: z.string(),
  /** False when no mail server took the message, so the admin must pass the link on. */
  emailed: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const pendingInviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: roleSchema,
  expiresAt: z.string(),
});
export type PendingInvite = z.infer<typeof pendingInviteSchema>;

/** What an invite is for, shown before it is spent. */
export const invitePreviewSchema = z.object({
  organizationName: z.string(),
  email: z.string(),
  role: roleSchema,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const magicLinkInput = z.object({ email });
export const tokenInput = z.object({ token });

export const passwordInput = z.object({ currentPassword: password.optional(), password: newPassword });
export type PasswordInput = z.infer<typeof passwordInput>;

export const deletionOutcomeSchema = z.enum(['account', 'organization', 'needs_another_admin']);
export type DeletionOutcome = z.infer<typeof deletionOutcomeSchema>;

/** With `outcome`, the request is refused if it would now do something other than what was confirmed. */
export const deletionInput = z.object({ outcome: deletionOutcomeSchema.optional() });
