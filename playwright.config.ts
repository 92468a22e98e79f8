import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';

import {CHROMIUM_ARGUMENTS, findChromium} from './e2e/support/chromium';
import {PHONE_VIEWPORT} from './e2e/support/screenshots';

// Each worker's dev server opens up to 25 of the 100 connections that PostgreSQL allows by default.
const MAX_WORKER_COUNT = 3;

// Workers inherit the variable, so each run has one directory and concurrent runs share none.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `artifacts/test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT),
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: {executablePath: findChromium(), args: CHROMIUM_ARGUMENTS},
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-write'],
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: {deviceScaleFactor: 2},
    },
  ],
});
