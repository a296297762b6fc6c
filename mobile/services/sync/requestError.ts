import type { ErrorBody } from '@smart-home/domain/schemas/fields';

/** A call that did not succeed. The message is fit to show; status 0 means that no reply came. */
export class RequestError extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    { code, message, fields }: ErrorBody,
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
