import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import serverFloors from './server/eslint.floors.js';

const EXPO_APPS = ['mobile/**', 'bench/empty-app/**'];
const WEB_LAYER = 'mobile/components/ui/Layer.web.tsx';
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/testing/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const otherWorkspaces = (...names) => ({
  group: names.flatMap((name) => [`@smart-home/${name}`, `@smart-home/${name}/*`, `**/../${name}/**`]),
  message: 'The app and the server share code only through domain.',
});

const APP_IMPORTS = [
  {
    regex: '^react-native$',
    importNames: ['Modal'],
    message: 'iOS can freeze on two. Use Sheet or Overlay.',
  },
  otherWorkspaces('server'),
  { regex: '^(date-fns|date-fns-tz)$', message: 'Import the one function, not the barrel.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Use lucide-react-native/icons/<name>.',
  },
];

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
  ...serverFloors,
  { files: ['mobile/**'], ignores: [WEB_LAYER], rules: forbid(...APP_IMPORTS) },
  {
    files: ['mobile/{app,components,hooks,stores}/**'],
    ignores: [...TESTS, 'mobile/app/_layout.tsx', WEB_LAYER],
    rules: {
      ...forbid(...APP_IMPORTS, {
        regex: '^@tanstack/|/services/http$|/queries/client$',
        message: 'Read and write server data through the resource’s file in queries/.',
      }),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'],
      'no-restricted-properties': ['error', { object: 'sync', property: 'api' }],
    },
  },
  {
    files: ['e2e/**/*.spec.ts', 'e2e/sync/**', 'e2e/support/**'],
    ignores: ['e2e/support/{network,phone,fixtures}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression > MemberExpression.callee[property.name=/^(setOffline|reload|goto|restart|newContext|newPage|runFor|fastForward|pauseAt)$/]',
          message:
            'This races with requests on their way. Use support/network.ts, `phone` or `restartServer`.',
        },
        {
          selector: 'CallExpression[callee.object.name="server"][callee.property.name="stop"]',
          message: 'The fixture stops the server, after its phones have closed.',
        },
        {
          selector:
            'Identifier[name=/^(waitForTimeout|setTimeout|toPass)$/], Property[key.name=/^(timeout|delay)$/]',
          message: 'Wait for a condition, not for a time: the test must pass on a busy machine.',
        },
      ],
    },
  },
);
