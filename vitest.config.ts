import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Every test has its own server and database, so files can share loaded modules.
    isolate: false,
    env: { LOG_ERROR_MESSAGES: '1', TZ: 'America/New_York' },
  },
});
