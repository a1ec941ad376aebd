import { test as baseTest, expect, inject } from 'vitest';
import { createUser } from '../../apps/server/test/factories.ts';
import { launchPhoneBrowser } from './phone-browser.ts';
import { startTestServer } from './test-server.ts';

export const test = baseTest.extend({
  phoneBrowser: [
    async ({}, use) => {
      await using phoneBrowser = await launchPhoneBrowser();
      await use(phoneBrowser);
    },
    { scope: 'worker' },
  ],

  server: async ({ phoneBrowser }, use) => {
    await using server = await startTestServer(
      { databaseName: inject('templateDatabaseName') },
      phoneBrowser.apiPort,
    );
    await use(server);
  },

  /** The session of mika@example.com, the only account that exists when a test starts. */
  session: async ({ server }, use) => {
    await createUser(server.database, { email: 'mika@example.com' });
    await use(await server.signIn('mika'));
  },

  /** Returns a Playwright page that shows `path`. An uncaught error in it fails the test. */
  openApp: async ({ phoneBrowser, session }, use) => {
    await using pages = new AsyncDisposableStack();
    const pageErrors = [];
    await use(async (path) => {
      const { page } = await phoneBrowser.createPhone({ session });
      pages.use(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });
    expect(pageErrors).toEqual([]);
  },
});
