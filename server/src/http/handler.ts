import type { FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import type { Reply, RouteName, RouteOf } from '@smart-home/domain/api/call';
import type { Jpeg } from '@smart-home/domain/api/route';
import type { FastifyReply } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import type { Caller } from './caller';

export interface PublicRequest {
  context: Context;
  db: Db;
  /** For headers and cookies. */
  http: FastifyReply;
}

export interface MemberRequest extends PublicRequest {
  caller: Caller;
  /** The date in the caller's organization. */
  today: string;
}

type Parsed<Schema> = Schema extends Jpeg ? IncomingMessage : z.output<Schema>;

/** What a handler is given, once the caller's role and the input have been checked. */
export type RequestFor<Name extends RouteName, Route = RouteOf<Name>> = {
  [Part in keyof Route & ('query' | 'body')]: Parsed<Route[Part]>;
} & (Name extends `${string}:id${string}` ? { id: string } : unknown) &
  (Route extends { access: 'public' } ? PublicRequest : MemberRequest);

type ReplyFor<Name extends RouteName> = RouteOf<Name>['reply'] extends Jpeg ? FileHandle : Reply<Name>;

export type AllHandlers = { [Name in RouteName]: (request: RequestFor<Name>) => Promise<ReplyFor<Name>> };

/** One feature's handlers, by route. */
export type Handlers = Partial<AllHandlers>;
