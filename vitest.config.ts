import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  cacheDir: '.cache/vitest',
  test: {
    // The trial of the installs needs the npm registry, so it runs only when asked for.
    include: [
      mode === 'installs'
        ? 'server/tests/installs.trial.ts'
        : '{core,server,demo}/tests/**/*.test.ts',
    ],
    globalSetup: 'server/tests/support/build.ts',
    // Generous, since tests assert no timings and share their cores with other suites.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
