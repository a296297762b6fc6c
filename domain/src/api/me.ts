import * as z from 'zod';
import {
  deletionInput,
  deletionOutcomeSchema,
  deletionRequestSchema,
  passwordInput,
} from '../schemas/account';
import { nothing, type Routes } from './route';

const access = 'installer';

export const meRoutes = {
  'GET /me/password': {
    summary: 'Say whether setting a password needs the current one',
    access,
    reply: z.object({ needsCurrent: z.boolean() }),
  },
  'PUT /me/password': {
    summary: 'Set a new password, and end the other sessions',
    access,
    body: passwordInput,
    reply: nothing,
  },
  'GET /me/deletion-outcome': {
    summary: 'Say what a deletion request would do',
    access,
    reply: z.object({ outcome: deletionOutcomeSchema }),
  },
  'POST /me/deletion-requests': {
    summary: 'End the caller’s access, and have their data deleted',
    access,
    body: deletionInput.nullish(),
    reply: deletionRequestSchema,
  },
} satisfies Routes;
