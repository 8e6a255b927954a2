import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './e2e/support/chromium';

const port = process.env.E2E_PORT ?? '8095';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npx sirv dev/build --host 127.0.0.1 --port ${port} --quiet`,
    url: baseURL,
  },
});
