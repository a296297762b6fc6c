import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // The default spares a core, which on two cores is half of them.
    maxWorkers: '100%',
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/src/**/*.test.ts'],
          // Only PostgreSQL can be shared between processes.
          exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
        },
      },
      { extends: true, test: { name: 'simulation', include: ['e2e/simulation/*.test.ts'] } },
    ],
  },
});
