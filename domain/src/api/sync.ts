import { syncInput, syncSchema } from '../schemas/sync';
import type { Routes } from './route';

export const syncRoutes = {
  'POST /sync': {
    summary: 'Read all that a phone keeps for working offline',
    access: 'installer',
    body: syncInput,
    reply: syncSchema,
  },
} satisfies Routes;
