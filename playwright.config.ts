import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // These only end a test that is stuck. A passing test never waits for them.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
