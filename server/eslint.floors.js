import { readdirSync } from 'node:fs';

/** Lowest first. A feature may import only those before it, so there can be no cycle. */
const FEATURES = [
  'organizations',
  'guides',
  'projects',
  'jobs',
  'properties',
  'templates',
  'tasks',
  'photos',
  'integration',
  'pairings',
  'moveIns',
  'qa',
  'waysForward',
  'sync',
  'auth',
  'members',
  'health',
];

/** What puts the features together or drives them from outside. All the rest of `src` is below the features. */
const ABOVE = ['server', 'cli', 'client', 'demo', 'testing', 'upgrades', 'bridge'];

const TESTS = ['**/*.test.ts', '**/*.test-d.ts', 'server/src/**/test[A-Z]*.ts'];

// A rule of its own, so that it adds to the workspaces' `no-restricted-imports` and does not replace it.
const forbid = (...patterns) => ({ '@typescript-eslint/no-restricted-imports': ['error', { patterns }] });

const upward = (names, prefix) => ({
  regex: `^${prefix}(${names.join('|')})(/|$)`,
  caseSensitive: true,
  message: 'Imports run downward only. See server/eslint.floors.js.',
});

// A feature that is not listed yet may import any that is, and none may import it.
function featureFloor(name) {
  const below = FEATURES.includes(name) ? FEATURES.slice(0, FEATURES.indexOf(name)) : FEATURES;
  const allowed = ['\\.\\.', name, ...below].join('|');
  return {
    files: [`server/src/features/${name}/**`],
    ignores: TESTS,
    rules: forbid(upward(['features', ...ABOVE], '(\\.\\./){2,}'), {
      regex: `^\\.\\.(?!/(${allowed})/)`,
      caseSensitive: true,
      message: 'A feature imports only those listed before it in server/eslint.floors.js.',
    }),
  };
}

const folders = readdirSync(new URL('src/features', import.meta.url), { withFileTypes: true });

export default [
  {
    files: ['server/src/*/**'],
    ignores: [...TESTS, ...['features', ...ABOVE].map((name) => `server/src/${name}/**`)],
    rules: forbid(upward(['features', ...ABOVE], '(\\.\\./)+')),
  },
  {
    files: ['server/src/*.ts'],
    ignores: [...TESTS, 'server/src/server.ts'],
    rules: forbid(upward(['features', ...ABOVE], '\\./')),
  },
  ...folders.filter((entry) => entry.isDirectory()).map(({ name }) => featureFloor(name)),
];
