import {
  inviteInput,
  inviteSchema,
  memberSchema,
  organizationInput,
  organizationSchema,
  pendingInviteSchema,
  roleInput,
} from '../schemas/account';
import { listOf, pageQuery } from '../schemas/fields';
import { nothing, type Routes } from './route';

export const memberRoutes = {
  'PATCH /organization': {
    summary: 'Change the organization’s time zone',
    access: 'admin',
    body: organizationInput,
    reply: organizationSchema,
  },
  'GET /members': {
    summary: 'List the active members',
    access: 'manager',
    query: pageQuery,
    reply: listOf(memberSchema),
  },
  'PATCH /members/:id': {
    summary: 'Change a member’s role',
    access: 'admin',
    body: roleInput,
    reply: memberSchema,
  },
  'DELETE /members/:id': { summary: 'Remove a member', access: 'admin', reply: nothing },
  'GET /invites': {
    summary: 'List the pending invites, newest first',
    access: 'admin',
    query: pageQuery,
    reply: listOf(pendingInviteSchema),
  },
  'POST /invites': { summary: 'Invite a member', access: 'admin', body: inviteInput, reply: inviteSchema },
  'DELETE /invites/:id': { summary: 'Cancel a pending invite', access: 'admin', reply: nothing },
} satisfies Routes;
