import { listOf, pageQuery } from '../schemas/fields';
import {
  projectChanges,
  projectInput,
  projectSchema,
  propertyChanges,
  propertyInput,
  propertySchema,
} from '../schemas/project';
import { nothing, type Routes } from './route';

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
  'GET /properties/:id': { summary: 'Read a property', access, reply: propertySchema },
  'PATCH /properties/:id': {
    summary: 'Edit a property',
    access,
    body: propertyChanges,
    reply: propertySchema,
  },
  'GET /projects': {
    summary: 'List projects: active, completed, then archived, each by deadline',
    access,
    query: pageQuery,
    reply: listOf(reply),
  },
  'GET /projects/:id': { summary: 'Read a project', access, reply },
  'POST /projects': { summary: 'Create a project', access, body: projectInput, reply },
  'PATCH /projects/:id': {
    summary: 'Change a project’s name or deadline, or archive it',
    access,
    body: projectChanges,
    reply,
  },
  'DELETE /projects/:id': { summary: 'Delete a project that has no jobs', access, reply: nothing },
} satisfies Routes;
