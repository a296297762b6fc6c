import { hasRole } from '@smart-home/domain/rules/roles';
import { authenticate } from '../features/auth/caller';
import type { Context } from '../context';
import type { Api } from './api';
import { errors } from './errors';

const BEARER = /^Bearer +(\S+)$/i;

/** Checks the token and the role before a body is read. */
export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('caller');
  api.addHook('onRoute', (route) => {
    const access = route.schema?.access;
    if (!access) throw new Error(`${route.method} ${route.url} does not say who may call it`);
    if (access === 'public') return;
    route.onRequest = async (request) => {
      const token = BEARER.exec(request.headers.authorization ?? '')?.[1] ?? '';
      request.caller = await authenticate(context, token);
      if (!hasRole(request.caller.role, access)) throw errors.notAllowed();
    };
  });
}
