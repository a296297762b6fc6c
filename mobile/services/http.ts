import { engine } from './device';
import type { Call } from './engine/transport';

export { RequestError } from './engine/requestError';

type Query = Record<string, string | number | boolean | null | undefined>;
type Options = Pick<Call, 'idempotencyKey' | 'timeoutMs'>;
type Write = <Reply>(path: string, body?: unknown, options?: Options) => Promise<Reply>;

function withQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

const write =
  (method: Call['method']): Write =>
  (path, body, options) =>
    engine.request({ method, path, body, ...options });

/** Calls that need a connection. Paths leave out `/api`; a failure is a RequestError. */
export const api = {
  get: <Reply>(path: string, query?: Query): Promise<Reply> =>
    engine.request({ method: 'GET', path: withQuery(path, query) }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
