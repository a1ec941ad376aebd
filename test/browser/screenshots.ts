// Usage: npm run screenshots -- [NAME_PATTERN...] [--size 390x844] [--scale 2] [--skip-export]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { listControlDefects } from './control-audit.ts';
import { prepareDemoTemplate } from './demo-template.ts';
import { launchPhoneBrowser } from './phone-browser.ts';
import { phoneSizes } from './phone-sizes.ts';
import { routeStates } from './route-states.ts';
import { getRouteUrl, loadRouteParameters, navigateToUrl, routePaths } from './routes.ts';
import { startTestServer } from './test-server.ts';
import { exportWebApp } from './web-export.ts';

const sceneDirectory = path.join(import.meta.dirname, 'scenes');
const outputDirectory = path.join(import.meta.dirname, 'output');
const longestFadeMs = 300;

const { values: options, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: Object.keys(phoneSizes) },
    scale: { type: 'string', default: '1' },
    'skip-export': { type: 'boolean' },
  },
});

function isSelected({ name }) {
  return namePatterns.length === 0 || namePatterns.some((pattern) => new RegExp(pattern).test(name));
}

async function loadSelectedScenes() {
  const modules = await Promise.all(
    readdirSync(sceneDirectory).map((fileName) => import(`./scenes/${fileName}`)),
  );
  return modules.flatMap((module) => module.scenes).filter(isSelected);
}

function listSelectedStates() {
  return Object.entries(routeStates)
    .map(([stateName, state]) => ({
      ...state,
      routes: Object.entries(routePaths)
        .map(([routeName, routePath]) => ({ name: `${stateName}/${routeName}`, routePath }))
        .filter(isSelected),
    }))
    .filter(({ routes }) => routes.length > 0);
}

function reportFailure(name, message) {
  console.error(`${name}: ${message}`);
  process.exitCode = 1;
}

/** Calls `callback` with a new phone, and a server that has a private copy of the demo data. */
async function runWithPhone(userName, callback) {
  await using server = await startTestServer(demoTemplate, phoneBrowser.apiPort);
  const session = userName && (await server.signIn(userName));
  const phone = await phoneBrowser.createPhone({
    session,
    phoneSize: options.size[0],
    deviceScaleFactor: Number(options.scale),
    // A rotating disc would repaint the blurred backdrop in every frame.
    reducedMotion: 'reduce',
  });
  await using page = phone.page;
  page.on('pageerror', (error) => reportFailure(page.url(), error.stack));
  await callback({ ...phone, server, session });
}

async function waitForImages(page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      // Images outside the viewport load lazily.
      return image.complete || width === 0 || top > innerHeight || left > innerWidth;
    }),
  );
}

/** Runs `open`, then resizes the page to each size. A failure is captured too, because its picture shows why. */
async function captureSizes({ page, setPhoneSize }, name, open) {
  interruption.signal.throwIfAborted();
  await setPhoneSize(options.size[0]);
  await open()
    .then(() => waitForImages(page))
    .catch((error) => reportFailure(name, error.stack));

  for (const phoneSize of options.size) {
    await setPhoneSize(phoneSize);
    await page.waitForTimeout(longestFadeMs);
    const fileName = `${name}-${phoneSize}.png`;
    await page.screenshot({ path: path.join(outputDirectory, fileName) });
    console.log(fileName);
    for (const defect of await listControlDefects(page)) reportFailure(fileName, defect);
  }
}

async function waitForContent(page) {
  await page.waitForTimeout(longestFadeMs);
  await page.locator('[role="progressbar"][aria-busy="true"]:visible').first().waitFor({ state: 'detached' });
  await waitForImages(page);
}

/** Visits all of `routes` in one run of the app. */
function captureRoutes({ routes, beforeLaunch, afterLaunch, isLoading, isOffline }) {
  return runWithPhone('mika', async (context) => {
    const { page, server } = context;
    const routeParameters = await loadRouteParameters(server);
    await beforeLaunch?.(context);
    await page.goto(routePaths.settings);
    await page.getByRole('tablist').waitFor();
    await afterLaunch?.(context);

    for (const { name, routePath } of routes) {
      await captureSizes(context, name, async () => {
        if (isOffline) await page.context().setOffline(false);
        await navigateToUrl(page, getRouteUrl(routePath, routeParameters));
        if (!isLoading) await waitForContent(page);
        if (isOffline) await page.context().setOffline(true);
      });
    }
  });
}

function captureScene({ name, userName = 'mika', open }) {
  return runWithPhone(userName, (context) => captureSizes(context, name, () => open(context)));
}

const states = listSelectedStates();
const scenes = await loadSelectedScenes();
if (states.length + scenes.length === 0) throw new Error(`No name matches ${namePatterns.join(' or ')}`);
if (!options.size.every((phoneSize) => phoneSize in phoneSizes)) {
  throw new Error(`--size must be one of ${Object.keys(phoneSizes).join(', ')}, received ${options.size}`);
}

if (!options['skip-export']) exportWebApp();
const demoTemplate = await prepareDemoTemplate();

// Ctrl-C stops before the next capture, so that the current database and directory are deleted.
const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort());
await using phoneBrowser = await launchPhoneBrowser({ handleSIGINT: false });
for (const state of states) await captureRoutes(state);
for (const scene of scenes) await captureScene(scene);
