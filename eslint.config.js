import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const EXPO_APPS = ['mobile/**', 'bench/empty-app/**'];
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/testing/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const otherWorkspaces = (...names) => ({
  group: names.flatMap((name) => [`@smart-home/${name}`, `@smart-home/${name}/*`, `**/../${name}/**`]),
  message: 'The app and the server share code only through domain.',
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'demo-data/', 'test-results/', '**/expo-env.d.ts'] },
  {
    files: EXPO_APPS,
    extends: [expo],
    // tsc checks imports, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { ignores: EXPO_APPS, extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['domain/**'], rules: forbid(otherWorkspaces('mobile', 'server')) },
  { files: ['server/**'], rules: forbid(otherWorkspaces('mobile')) },
  {
    files: ['mobile/**'],
    rules: forbid(
      otherWorkspaces('server'),
      { regex: '^(date-fns|date-fns-tz)$', message: 'Import the one function, not the barrel.' },
      {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message: 'Use lucide-react-native/icons/<name>.',
      },
    ),
  },
);
