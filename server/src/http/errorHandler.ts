import { Refusal, type RefusalCode } from '@smart-home/domain/rules/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, errors } from './errors';
import { machineFault } from './faults';
import { megabytes, SERVER_LIMITS } from './limits';

const REFUSAL_STATUS: Partial<Record<RefusalCode, number>> = { invalid_input: 422, not_found: 404 };

// Fastify's codes, then SQLite's and PostgreSQL's.
const BY_CODE: Record<string, () => ApiError> = {
  FST_ERR_CTP_BODY_TOO_LARGE: () =>
    errors.tooLarge(
      `A request can be at most ${megabytes(SERVER_LIMITS.bodyBytes)}, or ${SERVER_LIMITS.publicBodyBytes / 1024} KB before sign-in`,
    ),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () =>
    errors.invalid('Send the body as application/json, or a photo as image/jpeg'),
  FST_ERR_CTP_INVALID_JSON_BODY: () => errors.invalid('The body is not valid JSON'),
  SQLITE_CONSTRAINT_UNIQUE: errors.duplicate,
  SQLITE_CONSTRAINT_PRIMARYKEY: errors.duplicate,
  '23505': errors.duplicate,
};

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) {
    // The route's pattern, because the address itself may carry a token.
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  }
  void reply.status(status).type('application/json').send({ code, message, fields });
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) {
    const { code, message, field } = error;
    return new ApiError(REFUSAL_STATUS[code] ?? 409, code, message, field ? { [field]: message } : undefined);
  }
  if (error.validation) {
    return error.validationContext === 'params' ? errors.notFound('record') : invalidInput(error.validation);
  }
  const known = BY_CODE[error.code]?.() ?? machineFault(error);
  if (known) return known;
  const callersFault = error.statusCode !== undefined && error.statusCode < 500;
  return callersFault ? errors.invalid('The request could not be read') : errors.serverError();
}

function invalidInput(issues: NonNullable<FastifyError['validation']>): ApiError {
  const fields: Record<string, string> = {};
  for (const { instancePath, message } of issues.slice(0, SERVER_LIMITS.reportedFields)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message ?? 'Invalid input';
  }
  const [field, message = ''] = Object.entries(fields)[0] ?? [];
  // Zod's own wording does not say which field it means.
  const unnamed = /^(Invalid|Too (big|small))/.test(message);
  return errors.invalid(unnamed ? `${field}: ${message}` : message, fields);
}
