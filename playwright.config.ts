import { defineConfig } from '@playwright/test';
import { getChromiumOptions, PHONE_CONTEXT } from './dev/chromium';

// Not the port of `npm run dev`, so that tests never run against another checkout by accident.
const previewPort = process.env.TEST_PREVIEW_PORT ?? '8090';
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './test/support/buildBundles.ts',
  use: { baseURL: previewUrl, launchOptions: getChromiumOptions(), actionTimeout: 60_000 },
  webServer: {
    command: 'tsx dev/commands/startPreview.ts',
    // Nothing listens on port 0, so the app has no server unless a test starts one.
    env: { PREVIEW_PORT: previewPort, PORT: '0' },
    url: previewUrl,
    timeout: 180_000,
    reuseExistingServer: 'TEST_PREVIEW_PORT' in process.env,
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance', use: { ...PHONE_CONTEXT, screenshot: 'only-on-failure' } },
    { name: 'gpu', testDir: 'test/gpu' },
    { name: 'corpus', testDir: 'test/corpus' },
  ],
});
