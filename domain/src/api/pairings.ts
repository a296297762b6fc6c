import { jobDetailSchema } from '../schemas/job';
import { pairingInput, pairingSchema, removalInput } from '../schemas/pairing';
import type { Routes } from './route';

const access = 'installer';
const reply = pairingSchema;

export const pairingRoutes = {
  'POST /pairings': { summary: 'Pair a scanned or typed device', access, body: pairingInput, reply },
  'GET /pairings/:id': {
    summary: 'Read a pairing, after asking the platform about one that is pending or timed out',
    access,
    reply,
  },
  'DELETE /pairings/:id': { summary: 'Cancel a pairing', access, reply: jobDetailSchema },
  'POST /pairings/:id/removal': {
    summary: 'Take a pairing’s device out of its unit, unless it satisfies a done task',
    access,
    body: removalInput,
    reply: jobDetailSchema,
  },
} satisfies Routes;
