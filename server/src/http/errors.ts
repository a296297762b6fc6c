import type { ErrorCode } from '@smart-home/domain/api/errors';
import { NOT_LINKED } from '@smart-home/domain/rules/pairing';
import { countOf } from '@smart-home/domain/rules/wording';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Every refusal that the server adds to those of the domain's rules. Messages are fit to show. */
export const errors = {
  notSignedIn: (): ApiError => new ApiError(401, 'not_signed_in', 'Sign in to continue'),
  memberRemoved: (organizationName: string): ApiError =>
    new ApiError(
      401,
      'member_removed',
      `An admin removed you from ${organizationName}. To come back, ask them for a new invite.`,
    ),
  accountDeleted: (): ApiError =>
    new ApiError(401, 'member_removed', 'Your account was deleted at your request.'),
  wrongCredentials: (): ApiError => new ApiError(401, 'wrong_credentials', 'The email or password is wrong'),
  inviteSpent: (): ApiError =>
    new ApiError(
      401,
      'link_spent',
      'This invite was already used, was cancelled or has expired. Ask for a new one.',
    ),
  linkSpent: (): ApiError => new ApiError(401, 'link_spent', 'This link was already used or has expired'),

  notAllowed: (): ApiError => new ApiError(403, 'not_allowed', 'Not allowed'),
  signupClosed: (): ApiError => new ApiError(403, 'signup_closed', 'Not allowed'),
  needsSetupLink: (): ApiError =>
    new ApiError(403, 'signup_closed', 'Use the setup link that the server printed when it started'),

  notFound: (what: string): ApiError =>
    new ApiError(404, 'not_found', `This ${what} does not exist or was removed`),
  inviteGone: (): ApiError =>
    new ApiError(
      404,
      'not_found',
      'This invite was already used, replaced or cancelled. Check who is on the team.',
    ),

  wrongState: (message: string): ApiError => new ApiError(409, 'wrong_state', message),
  duplicate: (): ApiError => new ApiError(409, 'duplicate', 'This already exists. Refresh and try again.'),
  emailTaken: (message = 'This email already has an account. Sign in instead.'): ApiError =>
    new ApiError(409, 'email_taken', message, { email: message }),
  lastAdmin: (): ApiError =>
    new ApiError(409, 'last_admin', 'An organization needs an admin. Make another member an admin first.'),
  teamChanged: (): ApiError =>
    new ApiError(
      409,
      'team_changed',
      'The team has changed. Check what will be deleted, then confirm again.',
    ),
  notLinked: (): ApiError => new ApiError(409, 'not_linked', NOT_LINKED),
  noPlatformAddress: (): ApiError =>
    new ApiError(
      409,
      'no_platform',
      'This server has no platform address. Its operator must set PLATFORM_URL.',
    ),
  platformFailed: (message: string): ApiError => new ApiError(409, 'platform_failed', message),

  tooLarge: (message: string): ApiError => new ApiError(413, 'too_large', message),

  invalid: (message: string, fields?: Record<string, string>): ApiError =>
    new ApiError(422, 'invalid_input', message, fields),
  invalidField: (field: string, message: string): ApiError =>
    new ApiError(422, 'invalid_input', message, { [field]: message }),
  /** `fields.isSerial` is there when the installer may say that the label is a serial. */
  doubtful: (doubt: string, maySerial?: boolean): ApiError =>
    new ApiError(
      422,
      'needs_confirmation',
      doubt,
      maySerial ? { isSerial: 'Say if it is a serial' } : undefined,
    ),
  /** `fields.moved` is there when confirming a move would succeed. */
  alreadyPaired: (message: string, movable: boolean): ApiError =>
    new ApiError(
      422,
      'already_paired',
      message,
      movable ? { moved: 'Confirm that it was moved' } : undefined,
    ),
  keyReused: (): ApiError =>
    new ApiError(422, 'key_reused', 'This was already saved with other values. Refresh to see them.'),

  tooManyAttempts: (minutes: number): ApiError =>
    new ApiError(429, 'too_many_attempts', `Too many attempts. Try again in ${countOf(minutes, 'minute')}.`),
  tooManyGuesses: (minutes: number): ApiError =>
    new ApiError(
      429,
      'too_many_attempts',
      `Too many wrong passwords. Sign in with a link, or try again in ${countOf(minutes, 'minute')}.`,
    ),
  tooManyLinks: (minutes: number): ApiError =>
    new ApiError(
      429,
      'too_many_attempts',
      `Too many links were asked for. Use the newest one, or try again in ${countOf(minutes, 'minute')}.`,
    ),

  serverError: (): ApiError =>
    new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.'),
  diskFull: (): ApiError => new ApiError(507, 'disk_full', 'The server’s disk is full. Tell an admin.'),
  diskUnwritable: (): ApiError =>
    new ApiError(507, 'disk_unwritable', 'The server cannot write to its disk. Tell an admin.'),
  databaseDown: (): ApiError =>
    new ApiError(503, 'unavailable', 'The server cannot reach its database. Try again.'),
};
