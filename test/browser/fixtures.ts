import { test as baseTest, expect, inject } from 'vitest';
import { startDemoServer } from './demo-server.ts';
import { launchPhoneBrowser } from './phone-browser.ts';

export const test = baseTest.extend({
  phoneBrowser: [
    async ({}, use) => {
      await using phoneBrowser = await launchPhoneBrowser();
      await use(phoneBrowser);
    },
    { scope: 'worker' },
  ],

  server: async ({ phoneBrowser }, use) => {
    await using server = await startDemoServer(inject('demoTemplate'), phoneBrowser.apiPort);
    await use(server);
  },

  /** `openApp({userName, path, phoneSize})` returns a Playwright page. An uncaught error in it fails the test. */
  openApp: async ({ phoneBrowser, server }, use) => {
    const pages = [];
    const pageErrors = [];
    await use(async ({ userName, path = '/', ...pageOptions } = {}) => {
      const session = userName && (await server.signIn(userName));
      const page = await phoneBrowser.createPage({ session, ...pageOptions });
      page.on('pageerror', (error) => pageErrors.push(error));
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors).toEqual([]);
  },
});
