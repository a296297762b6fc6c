import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transaction';
import { tidyOutbox } from '../../mail/outbox';
import { cancelInvite, createInvite, listInvites, sendInvite } from './invites';
import { acceptInvite, previewInvite } from './joining';
import { requestLink, spendLink } from './magicLinks';
import { changePassword, needsCurrentPassword } from './newPassword';
import { register } from './registration';
import { closeSession, renewSession, sessionReply } from './sessions';
import { signIn } from './signIn';

export const authHandlers = {
  'POST /auth/register': async (request) => sessionReply(request, await register(request, request.body)),

  'POST /auth/login': async (request) => sessionReply(request, await signIn(request, request.body)),

  'POST /auth/refresh': async (request) =>
    sessionReply(request, await renewSession(request, request.body?.refreshToken)),

  'POST /auth/logout': async (request) => {
    await closeSession(request, request.body?.refreshToken);
    return {};
  },

  'POST /auth/magic-link': async (request) => {
    await requestLink(request, request.body.email);
    return {};
  },

  'POST /auth/magic-link/verify': async (request) =>
    sessionReply(request, await spendLink(request, request.body.token)),

  'GET /invites': ({ context, caller, query }) => listInvites(context, caller.orgId, query),

  'POST /invites': async (request) => {
    const inviteId = await transact(request, {
      act: ({ tx, caller, body }) => createInvite(request.context, tx, caller, body),
      reply: (_, id) => id,
    });
    return sendInvite(request.context, inviteId);
  },

  'DELETE /invites/:id': async (request) => {
    await transact(request, { act: ({ tx, caller, id }) => cancelInvite(tx, caller, id), reply: () => null });
    await tidyOutbox(request.context);
    return {};
  },

  'POST /auth/invite/preview': ({ context, body }) => previewInvite(context, body.token),

  'POST /auth/invite/accept': async (request) =>
    sessionReply(request, await acceptInvite(request, request.body)),

  'GET /me/password': async (request) => ({ needsCurrent: await needsCurrentPassword(request) }),

  'PUT /me/password': async (request) => {
    await changePassword(request, request.body);
    return {};
  },
} satisfies Handlers;
