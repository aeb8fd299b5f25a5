import { defineConfig } from '@playwright/test';
import { PHONE_OPTIONS, getLaunchOptions } from './support/browser';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    // A sheet that fades out returns the focus late, which scrolls the page during the next click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
