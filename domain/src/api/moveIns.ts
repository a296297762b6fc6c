import { moveInInput, moveInSchema } from '../schemas/moveIn';
import type { Routes } from './route';

const access = 'installer';
const reply = moveInSchema;

export const moveInRoutes = {
  'POST /move-ins': { summary: 'Move a resident in', access, body: moveInInput, reply },
  'GET /move-ins/:id': { summary: 'Read a move-in, with its resident', access, reply },
} satisfies Routes;
