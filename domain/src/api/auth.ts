import * as z from 'zod';
import {
  acceptInviteInput,
  healthSchema,
  invitePreviewSchema,
  loginInput,
  magicLinkInput,
  registerInput,
  sessionSchema,
  tokenInput,
} from '../schemas/account';
import { nothing, type Routes } from './route';

const access = 'public';
const reply = sessionSchema;
/** The web app's token is in its cookie. */
const refreshInput = z.object({ refreshToken: z.string().optional() }).nullish();

export const authRoutes = {
  'GET /health': { summary: 'Check the server', access, reply: healthSchema },
  'POST /auth/register': { summary: 'Create an organization', access, body: registerInput, reply },
  'POST /auth/login': { summary: 'Sign in with a password', access, body: loginInput, reply },
  'POST /auth/refresh': { summary: 'Renew a session', access, body: refreshInput, reply },
  'POST /auth/logout': { summary: 'End a session', access, body: refreshInput, reply: nothing },
  'POST /auth/magic-link': {
    summary: 'Email a sign-in link, if the address has an account',
    access,
    body: magicLinkInput,
    reply: nothing,
  },
  'POST /auth/magic-link/verify': { summary: 'Sign in with a link', access, body: tokenInput, reply },
  'POST /auth/invite/preview': {
    summary: 'Read an invite without spending it',
    access,
    body: tokenInput,
    reply: invitePreviewSchema,
  },
  'POST /auth/invite/accept': { summary: 'Join by invite', access, body: acceptInviteInput, reply },
} satisfies Routes;
