import {type BrowserContext, expect, test as base} from '@playwright/test';

import {
  createDevServerClient,
  type DevServerClient,
} from '../../dev/devServerClient';
import {AppDriver} from './AppDriver';
import {recordProblems} from './browserProblems';
import {type DevServerProcess, startDevServer} from './devServerProcess';

/** The dev clock's time at the start of each test: a Wednesday afternoon in Berlin. */
export const START_TIME = '2027-03-10T14:05:00+01:00';

interface TestFixtures {
  /** This worker's dev server, with no data and its clock at `START_TIME`. */
  server: DevServerClient;
  /** The device on `page`. */
  app: AppDriver;
  /** Returns another device, in its own browser context. */
  createDevice(): Promise<AppDriver>;
  /** What went wrong in any of the test's browser contexts. Must be empty at the end. */
  browserProblems: string[];
}

interface WorkerFixtures {
  serverProcess: DevServerProcess;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverProcess: [
    async ({}, provide) => {
      const serverProcess = await startDevServer();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  server: async ({serverProcess}, provide, testInfo) => {
    const server = createDevServerClient(serverProcess.apiUrl);
    await server.reset(START_TIME);
    await provide(server);
    const log = serverProcess.takeLog();
    if (log) {
      await testInfo.attach('dev server log', {body: log});
    }
  },

  browserProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect([...new Set(problems)], 'browser problems').toEqual([]);
  },

  context: async ({context, browserProblems}, provide) => {
    recordProblems(context, browserProblems);
    await provide(context);
  },

  app: async ({page, server}, provide) => {
    await provide(new AppDriver(page, server, 1));
  },

  createDevice: async ({browser, browserProblems, server}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      recordProblems(context, browserProblems);
      const page = await context.newPage();
      return new AppDriver(page, server, contexts.length + 1);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
