import { listOf } from '../schemas/fields';
import { addJobsInput, assignInput, jobDetailSchema, jobInput, jobSchema, jobsQuery } from '../schemas/job';
import { nothing, type Routes } from './route';

const access = 'manager';
const jobList = listOf(jobSchema);

export const jobRoutes = {
  'GET /jobs': { summary: 'List jobs', access: 'installer', query: jobsQuery, reply: jobList },
  'GET /jobs/:id': { summary: 'Read a job with its tasks', access: 'installer', reply: jobDetailSchema },
  'POST /projects/:id/jobs': { summary: 'Add units', access, body: addJobsInput, reply: jobList },
  'POST /jobs/assign': { summary: 'Assign and schedule jobs', access, body: assignInput, reply: jobList },
  'PATCH /jobs/:id': { summary: 'Edit a job', access, body: jobInput, reply: jobDetailSchema },
  'DELETE /jobs/:id': { summary: 'Delete a job that has not started', access, reply: nothing },
} satisfies Routes;
