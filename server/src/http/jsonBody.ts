import type { FastifyInstance } from 'fastify';
import { errors } from './errors';
import { SERVER_LIMITS } from './limits';

export function readJsonBodies(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name the JSON type on every call, also on those with no body.
    if (text === '') return done(null, undefined);
    if (!hasTooManyValues(text)) return parse(request, text, done);
    done(
      errors.tooLarge(`A request can hold at most ${SERVER_LIMITS.bodyValues.toLocaleString('en')} values`),
    );
  });
}

// Counted before parsing: a million empty objects take thirty times their size, and seconds in a schema.
function hasTooManyValues(json: string): boolean {
  let values = 0;
  let isInString = false;
  for (let at = 0; at < json.length && values <= SERVER_LIMITS.bodyValues; at += 1) {
    const character = json[at];
    if (character === '\\') at += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '[' || character === '{')) values += 1;
  }
  return values > SERVER_LIMITS.bodyValues;
}
