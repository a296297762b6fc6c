import { listOf, pageQuery } from '../schemas/fields';
import { bulkOutcomeSchema, selectedJobsInput } from '../schemas/job';
import { templateChanges, templateInput, templateSchema } from '../schemas/template';
import { nothing, type Routes } from './route';

const access = 'manager';
const reply = templateSchema;

export const templateRoutes = {
  'GET /templates': { summary: 'List templates', access, query: pageQuery, reply: listOf(reply) },
  'GET /templates/:id': { summary: 'Read a template', access, reply },
  'POST /templates': { summary: 'Create a template', access, body: templateInput, reply },
  'PUT /templates/:id': { summary: 'Replace a template', access, body: templateInput, reply },
  'PATCH /templates/:id': {
    summary: 'Change a template’s name or tasks',
    access,
    body: templateChanges,
    reply,
  },
  'DELETE /templates/:id': { summary: 'Delete a template', access, reply: nothing },
  'POST /templates/:id/apply': {
    summary: 'Append a template’s tasks to jobs that have not started',
    access,
    body: selectedJobsInput,
    reply: bulkOutcomeSchema,
  },
} satisfies Routes;
