import { sync } from './device';
import type { Api } from './sync/transport';

export { RequestError } from './sync/requestError';

/** Calls that need a connection: `api('GET /jobs/:id', { id })`. A failure is a RequestError. */
export const api: Api = sync.api;
