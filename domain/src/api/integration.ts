import { organizationSchema } from '../schemas/account';
import { connectionSchema, integrationInput } from '../schemas/integration';
import type { Routes } from './route';

const access = 'admin';

export const integrationRoutes = {
  'PUT /integration': {
    summary: 'Link the organization to the platform, if the platform accepts the key',
    access,
    body: integrationInput,
    reply: organizationSchema,
  },
  'POST /integration/test': {
    summary: 'Test the given API key, or else the stored one',
    access,
    body: integrationInput.partial().nullish(),
    reply: connectionSchema,
  },
} satisfies Routes;
