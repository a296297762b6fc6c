import type * as z from 'zod';
import type { Jpeg, Method } from './route';
import type { ROUTES } from './routes';

type Table = typeof ROUTES;
export type RouteName = keyof Table;
export type RouteOf<Name extends RouteName> = Table[Name];

type IdOf<Name> = Name extends `${string}:id${string}` ? { id: string } : unknown;

// A query's numbers are coerced from text, so only its output says what they are.
type QueryOf<Route> = Route extends { query: infer Schema } ? { query?: Partial<z.output<Schema>> } : unknown;

type BodyOf<Route, File> = Route extends { body: infer Schema }
  ? Schema extends Jpeg
    ? { body: File }
    : undefined extends z.input<Schema>
      ? { body?: z.input<Schema> }
      : { body: z.input<Schema> }
  : unknown;

/** What a route takes: the `id` in its path, its `query` and its `body`. `File` is how a client holds a JPEG. */
export type Input<Name extends RouteName, File = Uint8Array> = IdOf<Name> &
  QueryOf<Table[Name]> &
  BodyOf<Table[Name], File> & { idempotencyKey?: string };

export type Reply<Name extends RouteName> = Table[Name]['reply'] extends Jpeg
  ? Uint8Array
  : z.output<Table[Name]['reply']>;

/** The arguments after a route's name. The input may be left out when nothing in it is required. */
export type InputArgs<Name extends RouteName, Options = unknown, File = Uint8Array> =
  object extends Input<Name, File>
    ? [input?: Input<Name, File> & Options]
    : [input: Input<Name, File> & Options];

/** A client of the API: `call('PATCH /jobs/:id', { id, body })`. `Options` are the client's own additions. */
export type Call<Options = unknown, File = Uint8Array> = <Name extends RouteName>(
  name: Name,
  ...input: InputArgs<Name, Options, File>
) => Promise<Reply<Name>>;

/** The input of any route, as the code beneath a `Call` sees it. */
export interface AnyInput {
  id?: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  idempotencyKey?: string;
}

/** Where a call goes. The path leaves out `/api`. */
export function addressOf(
  name: RouteName,
  { id = '', query = {} }: AnyInput = {},
): { method: Method; path: string } {
  const [method, pattern] = name.split(' ') as [Method, string];
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}=${encodeURIComponent(value)}`,
  );
  const path = pattern.replace(':id', encodeURIComponent(id));
  return { method, path: pairs.length > 0 ? `${path}?${pairs.join('&')}` : path };
}
