import * as z from 'zod';
import { REFUSAL_CODES } from '../rules/refusal';

export const errorSchema = z.object({
  code: z.enum([
    ...REFUSAL_CODES,
    'not_signed_in',
    'member_removed',
    'wrong_credentials',
    'link_spent',
    'not_allowed',
    'signup_closed',
    'duplicate',
    'email_taken',
    'last_admin',
    'team_changed',
    'not_linked',
    'no_platform',
    'platform_failed',
    'already_paired',
    'too_large',
    'key_reused',
    'too_many_attempts',
    'server_error',
    'disk_full',
    'disk_unwritable',
    'unavailable',
  ]),
  message: z.string(),
  /** For invalid input: the message for each field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
export type ErrorCode = ErrorBody['code'];
