import { write } from '../../db/write';
import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transaction';
import { acceptInvite, createInvite, previewInvite, sendInvite } from './invites';
import { requestLink, spendLink } from './magicLinks';
import { hashPassword } from './passwords';
import { register } from './registration';
import {
  clearSessionCookie,
  closeSession,
  endSessions,
  presentedToken,
  rotateSession,
  sessionReply,
} from './sessions';
import { signIn } from './signIn';

export const authHandlers = {
  'POST /auth/register': async ({ context, http, body }) =>
    sessionReply(context, http, await register(context, body)),

  'POST /auth/login': async ({ context, http, body }) =>
    sessionReply(context, http, await signIn(context, body)),

  'POST /auth/refresh': async ({ context, http, body }) => {
    const token = presentedToken(http.request, body?.refreshToken);
    return sessionReply(context, http, await write(context, (tx) => rotateSession(context, tx, token)));
  },

  'POST /auth/logout': async ({ context, http, body }) => {
    await write(context, (tx) => closeSession(tx, presentedToken(http.request, body?.refreshToken)));
    clearSessionCookie(http);
    return {};
  },

  'POST /auth/magic-link': async ({ context, http, body }) => {
    await requestLink(context, body.email, http.raw);
    return {};
  },

  'POST /auth/magic-link/verify': async ({ context, http, body }) =>
    sessionReply(context, http, await write(context, (tx) => spendLink(tx, body.token))),

  'POST /invites': async (request) => {
    const inviteId = await transact(request, {
      act: ({ tx, caller, body }) => createInvite(request.context, tx, caller, body),
      reply: (_, id) => id,
    });
    return sendInvite(request.context, inviteId);
  },

  'POST /auth/invite/preview': ({ context, body }) => previewInvite(context, body.token),

  'POST /auth/invite/accept': async ({ context, http, body }) =>
    sessionReply(context, http, await acceptInvite(context, body)),

  // It does not ask for the old password: this is how someone who signed in by link replaces a forgotten one.
  'PUT /me/password': async ({ context, caller, body }) => {
    const passwordHash = await hashPassword(body.password);
    await write(context, async (tx) => {
      await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
      await endSessions(tx, caller.id, { except: caller.sessionId });
    });
    return {};
  },
} satisfies Handlers;
