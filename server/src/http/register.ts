import type { FileHandle } from 'node:fs/promises';
import type { RouteName } from '@smart-home/domain/api/call';
import type { Access, Method, Route } from '@smart-home/domain/api/route';
import { ROUTES } from '@smart-home/domain/api/routes';
import { todayIn } from '@smart-home/domain/rules/dates';
import { hasRole } from '@smart-home/domain/rules/roles';
import { id } from '@smart-home/domain/schemas/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { authenticate, type Caller } from './caller';
import { errors } from './errors';
import type { AllHandlers } from './handler';
import { SERVER_LIMITS } from './limits';

const BEARER = /^Bearer +(\S+)$/i;

/** Serves every route in `ROUTES`: checks the caller, then the input, runs the handler and checks its reply. */
export async function registerRoutes(
  api: FastifyInstance,
  context: Context,
  handlers: AllHandlers,
): Promise<void> {
  api.decorateRequest('caller');
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    if ((ROUTES[name] as Route).body !== 'image/jpeg') registerRoute(api, context, name, handlers[name]);
    else {
      await api.register(async (uploads) => {
        // The body is left unread, to be streamed to disk and judged by its bytes whatever type it claims.
        uploads.removeAllContentTypeParsers();
        uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
        registerRoute(uploads, context, name, handlers[name]);
      });
    }
  }
}

function registerRoute(
  api: FastifyInstance,
  context: Context,
  name: RouteName,
  handle: (request: never) => Promise<unknown>,
): void {
  const route: Route = ROUTES[name];
  const [method, url] = name.split(' ') as [Method, string];
  api.route<{ Params: { id?: string } }>({
    method,
    url,
    schema: schemaOf(url, route),
    bodyLimit: route.access === 'public' ? SERVER_LIMITS.publicBodyBytes : undefined,
    // Runs before the body is read.
    onRequest: (request) => admit(context, request, route.access),
    async handler(request, http) {
      const caller = request.getDecorator<Caller | undefined>('caller');
      const input = {
        context,
        db: context.db,
        http,
        caller,
        today: caller && todayIn(caller, context.now()),
        id: request.params.id,
        query: request.query,
        body: route.body === 'image/jpeg' ? request.raw : request.body,
      };
      // Fastify has parsed the input with the schemas that the handler's type comes from.
      const reply = await handle(input as never);
      return route.reply === 'image/jpeg' ? sendJpeg(http, reply as FileHandle) : reply;
    },
  });
}

function schemaOf(url: string, { summary, access, query, body, reply }: Route): FastifySchema {
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(url.includes(':id') && { params: z.object({ id }) }),
    ...(query && { querystring: query }),
    ...(body instanceof z.ZodType && { body }),
    ...(reply instanceof z.ZodType && { response: { 200: reply } }),
  } as FastifySchema;
}

async function admit(context: Context, request: FastifyRequest, access: Access): Promise<void> {
  if (access === 'public') return;
  const caller = await authenticate(context, BEARER.exec(request.headers.authorization ?? '')?.[1] ?? '');
  if (!hasRole(caller.role, access)) throw errors.notAllowed();
  request.setDecorator('caller', caller);
}

async function sendJpeg(http: FastifyReply, file: FileHandle): Promise<FastifyReply> {
  return http
    .type('image/jpeg')
    .header('content-length', (await file.stat()).size)
    .headers({ 'cache-control': 'private, max-age=3600, immutable', vary: 'authorization' })
    .send(file.createReadStream());
}
