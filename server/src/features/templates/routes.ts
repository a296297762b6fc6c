import { listOf, pageQuery } from '@smart-home/domain/schemas/fields';
import { selectedJobsInput } from '@smart-home/domain/schemas/job';
import { appliedTemplateSchema, templateInput, templateSchema } from '@smart-home/domain/schemas/template';
import type { Context } from '../../context';
import { paged } from '../../db/rows';
import { write } from '../../db/write';
import { type Api, emptyResponse, idParams } from '../../http/api';
import { once } from '../../http/idempotency';
import { applyTemplate } from './apply';
import {
  createTemplate,
  deleteTemplate,
  readTemplate,
  replaceTemplate,
  templatesOf,
  withTemplateTasks,
} from './queries';

const access = 'manager';
const params = idParams;
const response = { 200: templateSchema };

export function templateRoutes(api: Api, context: Context): void {
  api.get(
    '/templates',
    {
      schema: {
        summary: 'List templates',
        access,
        querystring: pageQuery,
        response: { 200: listOf(templateSchema) },
      },
    },
    async ({ caller, query }) => {
      const { items, total } = await paged(templatesOf(context.db, caller.orgId), query);
      return { items: await withTemplateTasks(context.db, items), total };
    },
  );

  api.get('/templates/:id', { schema: { summary: 'Read a template', access, params, response } }, (request) =>
    readTemplate(context.db, request.caller.orgId, request.params.id),
  );

  api.post(
    '/templates',
    { schema: { summary: 'Create a template', access, body: templateInput, response } },
    (request) =>
      write(context, async (tx) => {
        const { caller, body } = request;
        const id = await once(context, tx, request, () => createTemplate(tx, caller.orgId, caller.id, body));
        return readTemplate(tx.db, caller.orgId, id);
      }),
  );

  api.put(
    '/templates/:id',
    { schema: { summary: 'Replace a template', access, params, body: templateInput, response } },
    (request) =>
      write(context, async (tx) => {
        const { orgId } = request.caller;
        await once(context, tx, request, () => replaceTemplate(tx, orgId, request.params.id, request.body));
        return readTemplate(tx.db, orgId, request.params.id);
      }),
  );

  api.delete(
    '/templates/:id',
    { schema: { summary: 'Delete a template', access, params, response: emptyResponse } },
    (request) =>
      write(context, async (tx) => {
        await once(context, tx, request, () => deleteTemplate(tx, request.caller.orgId, request.params.id));
        return {};
      }),
  );

  api.post(
    '/templates/:id/apply',
    {
      schema: {
        summary: 'Append a template’s tasks to jobs that have not started',
        access,
        params,
        body: selectedJobsInput,
        response: { 200: appliedTemplateSchema },
      },
    },
    (request) =>
      write(context, (tx) =>
        once(context, tx, request, async () => {
          const template = await readTemplate(tx.db, request.caller.orgId, request.params.id);
          return applyTemplate(tx, template, request.body.jobIds);
        }),
      ),
  );
}
