import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/browser';

export default defineConfig({
  // Specs in scratch/ are for looking at screens, and run only when asked for.
  testDir: process.env.SCRATCH ? 'scratch' : '.',
  testIgnore: process.env.SCRATCH ? [] : ['scratch/**'],
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    // Each new device would otherwise copy the whole build.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
