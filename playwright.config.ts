import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/node/chromium';
import { TEST_PORT } from './dev/node/webBuild';

const address = `http://127.0.0.1:${TEST_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: address,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: 'npm run build:web && npm run serve:web',
    url: address,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});
