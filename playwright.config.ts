import { defineConfig } from '@playwright/test';

const port = Number(process.env.E2E_PORT ?? 8173);

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
  webServer: { command: `npx sirv dist --single --quiet --etag --host 127.0.0.1 --port ${port}`, port, env: { HOST: '127.0.0.1', PORT: String(port) } },
});
