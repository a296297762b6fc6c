import { listOf, pageQuery } from '../schemas/fields';
import { guideInput, guideSchema } from '../schemas/troubleshoot';
import { nothing, type Routes } from './route';

const access = 'manager';
const reply = guideSchema;

export const guideRoutes = {
  'GET /guides': {
    summary: 'List troubleshooting guides',
    access: 'installer',
    query: pageQuery,
    reply: listOf(reply),
  },
  'POST /guides': { summary: 'Create a guide', access, body: guideInput, reply },
  'PUT /guides/:id': { summary: 'Replace a guide', access, body: guideInput, reply },
  'DELETE /guides/:id': { summary: 'Delete a guide', access, reply: nothing },
} satisfies Routes;
