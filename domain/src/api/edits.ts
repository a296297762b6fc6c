import { start } from '../edits/start';
import { submit } from '../edits/submit';
import { task } from '../edits/task';
import { troubleshoot } from '../edits/troubleshoot';
import * as fields from '../schemas/fields';
import { jobDetailSchema, withJob } from '../schemas/job';
import { taskFields } from '../schemas/task';
import { ofEachType } from '../schemas/taskDefinition';
import { troubleshootLogSchema } from '../schemas/troubleshoot';
import type { Routes } from './route';

const access = 'installer';
const reply = jobDetailSchema;

export const editRoutes = {
  'POST /jobs/:id/start': { summary: 'Start a job', access, body: start.input(fields), reply },
  'POST /jobs/:id/submit': { summary: 'Submit a job for QA', access, body: submit.input(fields), reply },
  'PATCH /tasks/:id': {
    summary: 'Change a task’s result or status',
    access,
    body: task.input(fields),
    reply: ofEachType({ ...taskFields, ...withJob.shape }),
  },
  'POST /troubleshoot-logs': {
    summary: 'Record the troubleshooting steps tried',
    access,
    body: troubleshoot.input(fields),
    reply: troubleshootLogSchema.extend(withJob.shape),
  },
} satisfies Routes;
