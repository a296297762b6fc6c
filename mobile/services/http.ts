import { sync } from './device';
import type { Call } from './sync/transport';

export { RequestError } from './sync/requestError';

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
    sync.request({ method, path, body, ...options });

/** Calls that need a connection. Paths leave out `/api`; a failure is a RequestError. */
export const api = {
  get: <Reply>(path: string, query?: Query): Promise<Reply> =>
    sync.request({ method: 'GET', path: withQuery(path, query) }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
