import { pairingInput, pairingSchema } from '../schemas/pairing';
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
} satisfies Routes;
