// Usage: node test/browser/readme-image.ts
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';
import { defaultPhoneSize, phoneSizes } from './phone-sizes.ts';

const screenshotNames = [
  'discover-playing',
  'song-playing',
  'upload-burst',
  'demo/artist-profile',
  'chat-group',
];
const imagePath = path.join(import.meta.dirname, '../../docs/images/screens.webp');
const scale = 2;
const gapPx = 48;
const cornerRadiusPx = 72;
const widthPx = phoneSizes[defaultPhoneSize].viewport.width * scale;
const heightPx = phoneSizes[defaultPhoneSize].viewport.height * scale;

function captureScreenshots() {
  const namePatterns = screenshotNames.map((name) => `^${name}$`);
  const options = [`--size=${defaultPhoneSize}`, `--scale=${scale}`];
  execFileSync('npm', ['run', 'screenshots', '--', ...namePatterns, ...options], { stdio: 'inherit' });
}

function loadRoundedScreenshot(name) {
  const maskSvg = `<svg width="${widthPx}" height="${heightPx}"><rect width="100%" height="100%" rx="${cornerRadiusPx}"/></svg>`;
  return sharp(path.join(import.meta.dirname, 'output', `${name}-${defaultPhoneSize}.png`))
    .composite([{ input: Buffer.from(maskSvg), blend: 'dest-in' }])
    .toBuffer();
}

captureScreenshots();
const screenshots = await Promise.all(screenshotNames.map(loadRoundedScreenshot));
const imageWidthPx = screenshots.length * (widthPx + gapPx) - gapPx;
await sharp({ create: { width: imageWidthPx, height: heightPx, channels: 4, background: 'transparent' } })
  .composite(screenshots.map((input, index) => ({ input, top: 0, left: index * (widthPx + gapPx) })))
  .webp({ quality: 75, effort: 6, smartSubsample: true })
  .toFile(imagePath);
