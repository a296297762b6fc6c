import * as z from 'zod';
import { jobDetailSchema } from '../schemas/job';
import { listChangesInput, listChangesSchema, syncInput, syncJobsInput, syncSchema } from '../schemas/sync';
import type { Routes } from './route';

export const syncRoutes = {
  'POST /sync': {
    summary: 'Read what a phone lacks for working offline',
    access: 'installer',
    body: syncInput,
    reply: syncSchema,
  },
  'POST /sync/jobs': {
    summary: 'Read a page of the caller’s own jobs, with their tasks',
    access: 'installer',
    body: syncJobsInput,
    // `rest` names those that did not fit in this reply.
    reply: z.object({ jobs: z.array(jobDetailSchema), rest: z.array(z.string()) }),
  },
  'POST /projects/:id/jobs/changes': {
    summary: 'Read the part of a project’s job list that differs from the caller’s copy',
    access: 'manager',
    body: listChangesInput,
    reply: listChangesSchema,
  },
} satisfies Routes;
