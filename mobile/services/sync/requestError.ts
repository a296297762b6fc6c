import type { ErrorBody, ErrorCode } from '@smart-home/domain/api/errors';

/** The API's codes, and the phone's own. */
export type FailureCode =
  ErrorCode | 'no_reply' | 'signed_out' | 'photo_lost' | 'job_reassigned' | 'job_deleted' | 'server_restored';

/** A call that did not succeed. The message is fit to show; status 0 means that no reply came. */
export class RequestError extends Error {
  readonly code: FailureCode;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    { code, message, fields }: Omit<ErrorBody, 'code'> & { code: FailureCode },
  ) {
    super(status === 403 ? 'Not allowed' : message);
    this.name = 'RequestError';
    this.code = code;
    this.fields = fields;
  }
}

export function noReply(): RequestError {
  return new RequestError(0, {
    code: 'no_reply',
    message: 'Can’t reach the server. Check your connection and try again.',
  });
}

export function signedOut(): RequestError {
  return new RequestError(401, { code: 'signed_out', message: 'Sign in again to continue' });
}

export function hasStatus(error: unknown, ...statuses: number[]): error is RequestError {
  return error instanceof RequestError && statuses.includes(error.status);
}

/** For a caller that goes on whether or not the member may still see the job. */
export function unlessGone(error: unknown): void {
  if (!hasStatus(error, 403, 404)) throw error;
}
