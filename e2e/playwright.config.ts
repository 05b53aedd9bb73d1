import {defineConfig} from '@playwright/test';
import which from 'which';

const port = process.env.PREVIEW_PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: '../build/playwright',
  fullyParallel: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'flows', testDir: 'flows'},
    {name: 'screenshots', testDir: 'screens'},
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    cwd: '..',
    url: baseURL,
  },
});
