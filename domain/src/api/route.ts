import * as z from 'zod';
import type { Role } from '../schemas/account';

/** The least role that may call a route. */
export type Access = Role | 'public';

/** A JPEG's bytes, as a body or a reply. */
export type Jpeg = 'image/jpeg';

export interface Route {
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType | Jpeg;
  reply: z.ZodType | Jpeg;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Routes by method and path. A path leaves out `/api`, and its one parameter is `:id`. */
export type Routes = Record<`${Method} /${string}`, Route>;

export const nothing = z.object({});
