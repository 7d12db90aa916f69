import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/server/src/**/*.test.ts'],
    globalSetup: 'apps/server/src/testing/build-command.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
