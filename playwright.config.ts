import { defineConfig } from '@playwright/test';
import { browserPath } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  // Each worker runs a browser and a server of its own.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: browserPath() },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    { name: 'screens', testMatch: '*.shots.ts', fullyParallel: true },
  ],
});
