import { listOf, pageQuery } from '@smart-home/domain/schemas/fields';
import { guideInput, guideSchema } from '@smart-home/domain/schemas/troubleshoot';
import type { Context } from '../../context';
import { paged } from '../../db/rows';
import { write } from '../../db/write';
import { type Api, emptyResponse, idParams } from '../../http/api';
import { once } from '../../http/idempotency';
import { addGuide, deleteGuide, guidesOf, readGuide, replaceGuide, toGuide } from './queries';

const access = 'manager';
const params = idParams;
const response = { 200: guideSchema };

export function guideRoutes(api: Api, context: Context): void {
  api.get(
    '/guides',
    {
      schema: {
        summary: 'List troubleshooting guides',
        access: 'installer',
        querystring: pageQuery,
        response: { 200: listOf(guideSchema) },
      },
    },
    async ({ caller, query }) => {
      const { items, total } = await paged(guidesOf(context.db, caller.orgId), query);
      return { items: items.map(toGuide), total };
    },
  );

  api.post(
    '/guides',
    { schema: { summary: 'Create a guide', access, body: guideInput, response } },
    (request) =>
      write(context, async (tx) => {
        const { orgId } = request.caller;
        return readGuide(
          tx.db,
          orgId,
          await once(context, tx, request, () => addGuide(tx, orgId, request.body)),
        );
      }),
  );

  api.put(
    '/guides/:id',
    { schema: { summary: 'Replace a guide', access, params, body: guideInput, response } },
    (request) =>
      write(context, async (tx) => {
        const { orgId } = request.caller;
        await once(context, tx, request, () => replaceGuide(tx, orgId, request.params.id, request.body));
        return readGuide(tx.db, orgId, request.params.id);
      }),
  );

  api.delete(
    '/guides/:id',
    { schema: { summary: 'Delete a guide', access, params, response: emptyResponse } },
    (request) =>
      write(context, async (tx) => {
        await once(context, tx, request, () => deleteGuide(tx, request.caller.orgId, request.params.id));
        return {};
      }),
  );
}
