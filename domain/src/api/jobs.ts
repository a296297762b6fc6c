import { listOf } from '../schemas/fields';
import {
  addJobsInput,
  assignInput,
  bulkOutcomeSchema,
  deleteJobQuery,
  jobDetailSchema,
  jobInput,
  jobSchema,
  jobsQuery,
  rescheduleInput,
  selectedJobsInput,
} from '../schemas/job';
import { nothing, type Routes } from './route';

const access = 'manager';
const jobList = listOf(jobSchema);
const bulk = { access, body: selectedJobsInput, reply: bulkOutcomeSchema } as const;

export const jobRoutes = {
  'GET /jobs': { summary: 'List jobs', access: 'installer', query: jobsQuery, reply: jobList },
  'GET /jobs/:id': { summary: 'Read a job with its tasks', access: 'installer', reply: jobDetailSchema },
  'POST /projects/:id/jobs': { summary: 'Add units', access, body: addJobsInput, reply: jobList },
  'POST /jobs/assign': { summary: 'Assign and schedule jobs', access, body: assignInput, reply: jobList },
  'POST /jobs/reschedule': {
    ...bulk,
    summary: 'Set or clear the date of jobs that are not completed',
    body: rescheduleInput,
  },
  'POST /jobs/unassign': { ...bulk, summary: 'Take the installer off jobs that have not started' },
  'POST /jobs/clear-tasks': { ...bulk, summary: 'Delete the tasks of jobs that have not started' },
  'POST /jobs/delete': { ...bulk, summary: 'Delete jobs that have not started' },
  'PATCH /jobs/:id': { summary: 'Edit a job', access, body: jobInput, reply: jobDetailSchema },
  'DELETE /jobs/:id': {
    summary: 'Delete a job that has no paired device and no move-in',
    access,
    query: deleteJobQuery,
    reply: nothing,
  },
} satisfies Routes;
