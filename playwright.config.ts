import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import { PREVIEW_ORIGIN } from './dev/scripts/previewServer';
import { BASE_CONTEXT_OPTIONS, STEP_TIMEOUT_MS } from './e2e/support/openPreview';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreviewBundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    ...BASE_CONTEXT_OPTIONS,
    actionTimeout: STEP_TIMEOUT_MS,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    // A production bundle loads several times faster.
    command: 'npm run dev -- --no-dev --minify',
    url: PREVIEW_ORIGIN,
    // Turns Metro's file watcher off, so that an edit cannot reload the page during a test.
    env: { CI: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
