import { test } from 'vitest';
import { jobHandlers } from '../features/jobs/routes';
import { loadJob } from '../features/jobs/load';
import type { AllHandlers, Handlers } from './handler';
import { transaction } from './transaction';

test('a wrong reply does not compile', () => {
  void ({
    'GET /jobs/:id': ({ db, id }) => loadJob(db, id),
    // @ts-expect-error A job is not a project.
    'GET /projects/:id': ({ db, id }) => loadJob(db, id),
    // @ts-expect-error Nor is it after a write.
    'PATCH /projects/:id': transaction({ act: async () => {}, reply: ({ db }) => loadJob(db, '') }),
  } satisfies Handlers);
});

test('a route with no handler does not compile', () => {
  // @ts-expect-error The other features' routes are missing.
  void (jobHandlers satisfies AllHandlers);
});

test('a public route has no caller, and a transaction cannot reach the platform', () => {
  void ({
    // @ts-expect-error No one is signed in.
    'POST /auth/logout': async ({ caller }) => caller && {},
    'DELETE /jobs/:id': transaction({
      // @ts-expect-error The platform and mail need the context.
      act: async ({ context }) => void context,
      reply: () => ({}),
    }),
  } satisfies Handlers);
});
