import { memberSchema } from '@smart-home/domain/schemas/account';
import { listOf, pageQuery } from '@smart-home/domain/schemas/fields';
import { todayFor } from '../auth/caller';
import type { Context } from '../../context';
import { paged } from '../../db/rows';
import { write } from '../../db/write';
import { type Api, emptyResponse, idParams } from '../../http/api';
import { removeMember } from './leaving';

export function memberRoutes(api: Api, context: Context): void {
  api.get(
    '/members',
    {
      schema: {
        summary: 'List the active members',
        access: 'manager',
        querystring: pageQuery,
        response: { 200: listOf(memberSchema) },
      },
    },
    async ({ caller, query }) => {
      const members = context.db
        .selectFrom('members')
        .selectAll()
        .where('orgId', '=', caller.orgId)
        .where('active', '=', 1)
        .orderBy((eb) => eb.fn('lower', ['displayName']))
        .orderBy('id');
      const { items, total } = await paged(members, query);
      return { items: items.map((member) => ({ ...member, active: true })), total };
    },
  );

  api.delete(
    '/members/:id',
    { schema: { summary: 'Remove a member', access: 'admin', params: idParams, response: emptyResponse } },
    async ({ caller, params }) => {
      await write(context, (tx) => removeMember(tx, caller.orgId, params.id, todayFor(context, caller)));
      return {};
    },
  );
}
