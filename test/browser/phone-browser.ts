import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import { findFreePort, loopbackAddress } from '../../dev/server/network.ts';
import { defaultPhoneSize, phoneSizes } from './phone-sizes.ts';
import { exportedApiPort, webExportDirectory } from './web-export.ts';

/** What the app stores after a sign-in. */
function buildSessionStorage({ accessToken, user }) {
  return Object.entries({ 'access-token': accessToken, 'current-user': user }).map(([name, value]) => ({
    name,
    value: JSON.stringify({ formatVersion: 1, value }),
  }));
}

/** Serves the web export to Chromium. The app's requests go to `apiPort`, where the caller starts a server. */
export async function launchPhoneBrowser(launchOptions) {
  const webServer = createServer(sirv(webExportDirectory, { single: true })).listen(0, loopbackAddress);
  await once(webServer, 'listening');
  const origin = `http://localhost:${webServer.address().port}`;
  const apiPort = await findFreePort();

  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      // The API's port is compiled into the export. This rule lets one export work with any free port.
      `--host-resolver-rules=MAP localhost:${exportedApiPort} ${loopbackAddress}:${apiPort}`,
      '--autoplay-policy=no-user-gesture-required',
      '--font-render-hinting=none',
      // Without a GPU, software compositing costs far less than an emulated one.
      '--disable-gpu',
    ],
    ...launchOptions,
  });

  return {
    apiPort,

    /** Emulates a new phone. `page.goto(path)` opens the app, signed in if `session` is given. */
    async createPhone({ session, phoneSize = defaultPhoneSize, ...pageOptions }) {
      const page = await browser.newPage({
        baseURL: origin,
        isMobile: true,
        hasTouch: true,
        storageState: {
          cookies: [],
          origins: session ? [{ origin, localStorage: buildSessionStorage(session) }] : [],
        },
        ...pageOptions,
      });
      const cdpSession = await page.context().newCDPSession(page);

      async function setPhoneSize(sizeName) {
        const { viewport, insets } = phoneSizes[sizeName];
        await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize(viewport);
      }

      await setPhoneSize(phoneSize);
      return { page, setPhoneSize };
    },

    async [Symbol.asyncDispose]() {
      await browser.close();
      await webServer[Symbol.asyncDispose]();
    },
  };
}
