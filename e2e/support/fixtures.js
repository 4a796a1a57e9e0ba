import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { collectConsoleProblems } from './consoleProblems';
import { createPhone } from './createPhone';
import { createStandInServer } from './createStandInServer';
import { serveLocalFiles } from './stateFiles';

export { expect };

export const test = baseTest.extend({
  /** 'standIn', or 'real' for the real API, worker and model. */
  serverKind: ['standIn', { option: true }],
  /** Matches the console errors and warnings that a test causes on purpose. */
  expectedConsoleMessage: [null, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  deviceId: ({}, provide) => provide(randomUUID()),

  page: async ({ page, expectedConsoleMessage }, provide) => {
    const problems = collectConsoleProblems(page, expectedConsoleMessage);
    await serveLocalFiles(page);
    await provide(page);
    expect([...problems], 'console errors and warnings').toEqual([]);
  },

  phone: ({ page, deviceId, serverKind }, provide) =>
    provide(createPhone(page, { deviceId, serverKind })),

  standInServer: ({ request, deviceId }, provide) =>
    provide(createStandInServer(request, deviceId)),
});
