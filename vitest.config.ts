import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{core,server}/tests/**/*.test.ts'],
    // Generous, since tests assert no timings and share their cores with other suites.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
