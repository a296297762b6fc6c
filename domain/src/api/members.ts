import { inviteInput, inviteSchema, memberSchema } from '../schemas/account';
import { listOf, pageQuery } from '../schemas/fields';
import { nothing, type Routes } from './route';

export const memberRoutes = {
  'GET /members': {
    summary: 'List the active members',
    access: 'manager',
    query: pageQuery,
    reply: listOf(memberSchema),
  },
  'DELETE /members/:id': { summary: 'Remove a member', access: 'admin', reply: nothing },
  'POST /invites': { summary: 'Invite a member', access: 'admin', body: inviteInput, reply: inviteSchema },
} satisfies Routes;
