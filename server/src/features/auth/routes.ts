import { healthSchema, loginInput, registerInput, sessionSchema } from '@smart-home/domain/schemas/account';
import * as z from 'zod';
import type { Context } from '../../context';
import { sweepExpiredRows } from '../../db/expiry';
import { write } from '../../db/write';
import { type Api, emptyResponse } from '../../http/api';
import { isSignupOpen, register } from './registration';
import { clearSessionCookie, closeSession, presentedToken, rotateSession, sessionReply } from './sessions';
import { signIn } from './signIn';

const tokenBody = z.object({ refreshToken: z.string().optional() }).nullish();
const response = { 200: sessionSchema };

export function authRoutes(api: Api, context: Context): void {
  sweepExpiredRows(context);

  api.get(
    '/health',
    { schema: { summary: 'Check the server', access: 'public', response: { 200: healthSchema } } },
    async () => ({
      status: 'ok' as const,
      signupOpen: await isSignupOpen(context),
      emailSetUp: context.settings.smtpUrl !== undefined,
    }),
  );

  api.post(
    '/auth/register',
    { schema: { summary: 'Create an organization', access: 'public', body: registerInput, response } },
    async ({ body }, reply) => sessionReply(context, reply, await register(context, body)),
  );

  api.post(
    '/auth/login',
    { schema: { summary: 'Sign in with a password', access: 'public', body: loginInput, response } },
    async ({ body }, reply) => sessionReply(context, reply, await signIn(context, body)),
  );

  api.post(
    '/auth/refresh',
    { schema: { summary: 'Renew a session', access: 'public', body: tokenBody, response } },
    async (request, reply) => {
      const token = presentedToken(request, request.body?.refreshToken);
      return sessionReply(context, reply, await write(context, (tx) => rotateSession(context, tx, token)));
    },
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End a session', access: 'public', body: tokenBody, response: emptyResponse } },
    async (request, reply) => {
      await write(context, (tx) => closeSession(tx, presentedToken(request, request.body?.refreshToken)));
      clearSessionCookie(reply);
      return {};
    },
  );
}
