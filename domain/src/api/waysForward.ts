import { askRedo } from '../edits/askRedo';
import { hold } from '../edits/hold';
import { blockedUnitSchema } from '../schemas/blockedUnit';
import * as fields from '../schemas/fields';
import { declineRedoInput, sendBackInput, waiveInput, waiveMoveInsInput } from '../schemas/history';
import { jobDetailSchema, jobSchema } from '../schemas/job';
import { qaQuery } from '../schemas/qa';
import type { Routes } from './route';

const access = 'manager';
const reply = jobDetailSchema;

export const wayForwardRoutes = {
  'GET /qa/blocked-units': {
    summary: 'List units that wait for a manager, longest waiting first',
    access,
    query: qaQuery,
    reply: fields.listOf(blockedUnitSchema),
  },
  'POST /jobs/:id/hold': {
    summary: 'Report that a unit cannot be done',
    access: 'installer',
    body: hold.input(fields),
    reply,
  },
  'POST /tasks/:id/ask-redo': {
    summary: 'Ask a manager to reopen a done task',
    access: 'installer',
    body: askRedo.input(fields),
    reply,
  },
  'POST /tasks/:id/decline-redo': {
    summary: 'Decline a request to redo',
    access,
    body: declineRedoInput,
    reply,
  },
  'POST /tasks/:id/send-back': { summary: 'Send one done task back', access, body: sendBackInput, reply },
  'POST /tasks/:id/waive': { summary: 'Waive an open or blocked task', access, body: waiveInput, reply },
  'POST /jobs/waive-move-ins': {
    summary: 'Complete approved jobs with no move-in. Other jobs are skipped, and left out of the reply.',
    access,
    body: waiveMoveInsInput,
    reply: fields.listOf(jobSchema),
  },
} satisfies Routes;
