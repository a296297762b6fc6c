import { resolve } from 'node:path';
import * as z from 'zod';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** With no trailing slash. */
  publicUrl?: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  platformUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  allowSignup: boolean;
  appSecret?: string;
}

/** A mistake that the operator can mend. It is printed without a stack trace. */
export class SetupError extends Error {}

const PORT = 'must be a whole number from 0 to 65535';
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, abort: true, error: `must be an address like ${example}` });
const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const variables = z.object({
  PORT: z.string().regex(/^\d+$/, PORT).transform(Number).pipe(z.number().max(65_535, PORT)).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://crew.example.com')
    .refine((value) => new URL(value).href === `${new URL(value).origin}/`, 'must have no path')
    .transform((value) => new URL(value).origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
      'must list your proxies, like loopback or 10.0.0.5,10.1.0.0/16',
    )
    .optional(),
  PLATFORM_URL: url(/^https?$/, 'https://platform.example.com').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.email('must be an address like crew@example.com').optional(),
  ALLOW_SIGNUP: z.stringbool('must be true or false').default(false),
  APP_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
});

/** An empty variable counts as unset. Messages never repeat a value, which may hold a password. */
export function readVariables<Schema extends z.ZodObject>(
  schema: Schema,
  env: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SetupError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
  }
  return data;
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const data = readVariables(variables, env);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    platformUrl: data.PLATFORM_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    allowSignup: data.ALLOW_SIGNUP,
    appSecret: data.APP_SECRET,
  };
}

/** Runs a step of start-up, and blames its failure on the setting that it depends on. */
export async function using<Result>(setting: string, step: () => Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(`Check ${setting}: ${message || code}`, { cause });
  }
}
