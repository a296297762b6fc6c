import type { FastifyInstance } from 'fastify';
import { errors } from './errors';
import { SERVER_LIMITS } from './limits';

export function readJsonBodies(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name the JSON type on every call, also on those with no body.
    if (text === '') return done(null, undefined);
    return parse(request, text, (error, body) => {
      if (error || !hasTooManyValues(body)) return done(error, body);
      done(
        errors.tooLarge(`A request can hold at most ${SERVER_LIMITS.bodyValues.toLocaleString('en')} values`),
      );
    });
  });
}

// A schema checks every item of a list before its length, which for a million items takes seconds.
function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const part of Object.values(value)) {
      if (values.push(part) > SERVER_LIMITS.bodyValues) return true;
    }
  }
  return false;
}
