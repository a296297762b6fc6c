import type { Role } from '@smart-home/domain/schemas/account';
import { id } from '@smart-home/domain/schemas/fields';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Caller } from '../features/auth/caller';

/** The least role that a route takes. */
export type Access = Role | 'public';

declare module 'fastify' {
  interface FastifySchema {
    /** Every API route must say; the server does not start otherwise. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id });

/** The response of a call that has nothing to return. */
export const emptyResponse = { 200: z.object({}) };
