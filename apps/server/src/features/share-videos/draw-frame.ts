import { countCodePoints } from '@music-discovery/contract';
import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { drawText } from './draw-text.ts';
import type { VideoContent } from './video-content.ts';
import { captionBox, coverBox, footerBox, frameSize, videoColors } from './video-layout.ts';

const logoPath = path.join(import.meta.dirname, '../../../assets/logo.svg');
const logoGapPx = 24;
const coverRadiusPx = 44;
const maxShortTitleLength = 24;

type FrameText = Pick<VideoContent, 'title' | 'displayName' | 'handle' | 'hostName'>;

/** The cover, blurred and darkened. Blurring a small copy is much faster and gives the same result. */
async function drawBackdrop(cover: Buffer): Promise<Sharp> {
  const [width, height] = [frameSize.width / 10, frameSize.height / 10];
  const gradient = `<svg width="${width}" height="${height}">
    <linearGradient id="gradient" x2="0" y2="1">
      <stop stop-color="${videoColors.background}" stop-opacity="0.35"/>
      <stop offset="0.55" stop-color="${videoColors.background}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${videoColors.background}" stop-opacity="0.85"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)"/>
  </svg>`;
  const smallBackdrop = await sharp(cover)
    .resize(width, height)
    .blur(14)
    .composite([{ input: Buffer.from(gradient) }])
    .png()
    .toBuffer();
  return sharp(smallBackdrop).resize(frameSize);
}

async function drawCover(cover: Buffer): Promise<OverlayOptions> {
  const { left, top, width, height } = coverBox;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${coverRadiusPx}"/></svg>`;
  const input = await sharp(cover)
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { input, left, top };
}

function calculateCentredOffset(boxOffset: number, boxLength: number, contentLength: number): number {
  return Math.round(boxOffset + (boxLength - contentLength) / 2);
}

async function drawCaption({ title, displayName, handle }: FrameText): Promise<OverlayOptions> {
  const titleSizePx = countCodePoints(title) <= maxShortTitleLength ? 92 : 68;
  const { data, info } = await drawText(
    [
      { text: title, fontFamily: 'Bricolage Grotesque', fontSizePx: titleSizePx },
      { text: displayName, fontFamily: 'Figtree', fontSizePx: 54 },
      { text: `@${handle}`, fontFamily: 'Figtree', fontSizePx: 44, opacityPercent: 75 },
    ],
    { ...captionBox, align: 'centre' },
  );
  return {
    input: data,
    left: calculateCentredOffset(captionBox.left, captionBox.width, info.width),
    top: calculateCentredOffset(captionBox.top, captionBox.height, info.height),
  };
}

async function drawFooter(hostName: string): Promise<OverlayOptions[]> {
  const logo = await sharp(logoPath).resize(footerBox.height).png().toBuffer();
  const textOffset = footerBox.height + logoGapPx;
  const { data, info } = await drawText(
    [
      { text: 'Music Discovery Social', fontFamily: 'Bricolage Grotesque', fontSizePx: 44 },
      { text: hostName, fontFamily: 'Figtree', fontSizePx: 36, opacityPercent: 75 },
    ],
    { width: footerBox.width - textOffset, height: footerBox.height, align: 'left' },
  );
  const left = calculateCentredOffset(footerBox.left, footerBox.width, textOffset + info.width);
  return [
    { input: logo, left, top: footerBox.top },
    {
      input: data,
      left: left + textOffset,
      top: calculateCentredOffset(footerBox.top, footerBox.height, info.height),
    },
  ];
}

/** Draws everything but the waveform, as a PNG. */
export async function drawFrame(text: FrameText, cover: Buffer): Promise<Buffer> {
  const layers = [await drawCaption(text), ...(await drawFooter(text.hostName)), await drawCover(cover)];
  const backdrop = await drawBackdrop(cover);
  return backdrop.composite(layers).png({ compressionLevel: 0 }).toBuffer();
}
