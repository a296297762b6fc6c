import { jobDetailSchema } from '../schemas/job';
import { checkedInput, correctionInput, moveInInput, moveInSchema } from '../schemas/moveIn';
import type { Routes } from './route';

const access = 'installer';
const reply = jobDetailSchema;

export const moveInRoutes = {
  'POST /move-ins': { summary: 'Move a resident in', access, body: moveInInput, reply: moveInSchema },
  'GET /move-ins/:id': { summary: 'Read a move-in, with its resident', access, reply: moveInSchema },
  'PUT /move-ins/:id': {
    summary: 'Correct a move-in. One that may have reached the platform needs a manager.',
    access,
    body: correctionInput,
    reply,
  },
  'DELETE /move-ins/:id': {
    summary: 'Withdraw a move-in. One that may have reached the platform needs a manager.',
    access,
    reply,
  },
  'POST /move-ins/:id/checked': {
    summary: 'End a waiting correction or withdrawal, after checking the platform by hand',
    access: 'manager',
    body: checkedInput,
    reply,
  },
  'DELETE /move-ins/:id/resident': {
    summary: 'Erase the resident’s details from this and the job’s earlier move-ins',
    access: 'admin',
    reply,
  },
} satisfies Routes;
