import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Every test has its own server and database, so files can share loaded modules.
    isolate: false,
    // A zone far from the institution's shows up any use of the machine's own.
    env: { LOG_ERROR_MESSAGES: '1', TZ: 'America/New_York' },
    projects: [
      { extends: true, test: { name: 'quick', include: ['{contract,server}/**/*.test.ts'] } },
      { extends: true, test: { name: 'postgres', include: ['server/testing/postgres/*.ts'] } },
      { extends: true, test: { name: 'slow', include: ['server/testing/slow/*.ts'] } },
      {
        extends: true,
        test: {
          name: 'hermes',
          include: ['contract/**/*.test.ts'],
          setupFiles: ['app/testing/hermesIntl.js'],
        },
      },
      {
        extends: true,
        test: { name: 'phones', include: ['scripts/phones/*.test.ts'], hookTimeout: 600_000 },
      },
    ],
  },
});
