// Usage: npm run screenshots -- [SCENE_NAME_PREFIX...] [--size 390x844] [--skip-export]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startDemoServer } from './demo-server.ts';
import { prepareDemoTemplate } from './demo-template.ts';
import { launchPhoneBrowser } from './phone-browser.ts';
import { phoneSizes } from './phone-sizes.ts';
import { exportWebApp } from './web-export.ts';

const sceneDirectory = path.join(import.meta.dirname, 'scenes');
const outputDirectory = path.join(import.meta.dirname, 'output');
const longestTransitionMs = 600;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: Object.keys(phoneSizes) },
    'skip-export': { type: 'boolean' },
  },
});

async function loadScenes() {
  const modules = await Promise.all(
    readdirSync(sceneDirectory).map((fileName) => import(`./scenes/${fileName}`)),
  );
  return modules
    .flatMap((module) => module.scenes)
    .filter(
      ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

async function waitForImages(page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

/** A scene that fails is captured too, because its picture shows why. */
async function captureScene({ name, userName = 'mika', open }, { phoneBrowser, server, phoneSize }) {
  const session = userName && (await server.signIn(userName));
  await using page = await phoneBrowser.createPage({ session, phoneSize, deviceScaleFactor: 2 });

  function reportError(error) {
    console.error(`${name} at ${phoneSize}: ${error.stack}`);
    process.exitCode = 1;
  }

  page.on('pageerror', reportError);
  page.on('console', (message) => message.type() === 'error' && console.warn(`${name}: ${message.text()}`));
  await open({ page, server, session })
    .then(() => waitForImages(page))
    .catch(reportError);
  await page.waitForTimeout(longestTransitionMs);

  const outputPath = path.join(outputDirectory, `${name}-${phoneSize}.png`);
  await page.screenshot({ path: outputPath });
  console.log(path.relative('.', outputPath));
}

const scenes = await loadScenes();
if (scenes.length === 0) throw new Error(`No scene name starts with ${namePrefixes.join(' or ')}`);
if (!options.size.every((phoneSize) => phoneSize in phoneSizes)) {
  throw new Error(`--size must be one of ${Object.keys(phoneSizes).join(', ')}, received ${options.size}`);
}

if (!options['skip-export']) exportWebApp();
const demoTemplate = await prepareDemoTemplate();
await using phoneBrowser = await launchPhoneBrowser();
for (const scene of scenes) {
  for (const phoneSize of options.size) {
    await using server = await startDemoServer(demoTemplate, phoneBrowser.apiPort);
    await captureScene(scene, { phoneBrowser, server, phoneSize });
  }
}
