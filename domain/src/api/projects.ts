import { listOf, pageQuery } from '../schemas/fields';
import { projectInput, projectSchema, propertyInput, propertySchema } from '../schemas/project';
import type { Routes } from './route';

const access = 'manager';
const reply = projectSchema;

export const projectRoutes = {
  'GET /properties': {
    summary: 'List properties; for an installer, those where they have jobs',
    access: 'installer',
    query: pageQuery,
    reply: listOf(propertySchema),
  },
  'POST /properties': { summary: 'Create a property', access, body: propertyInput, reply: propertySchema },
  'GET /projects': {
    summary: 'List projects: active ones first, by deadline',
    access,
    query: pageQuery,
    reply: listOf(reply),
  },
  'GET /projects/:id': { summary: 'Read a project', access, reply },
  'POST /projects': { summary: 'Create a project', access, body: projectInput, reply },
  'PATCH /projects/:id': {
    summary: 'Change a project’s name or deadline',
    access,
    body: projectInput.pick({ name: true, deadline: true }).partial(),
    reply,
  },
} satisfies Routes;
