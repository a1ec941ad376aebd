import sharp from 'sharp';
import { expect, test } from 'vitest';
import { generateImage, quadrantColors } from '../../../test/media-generators.ts';
import { measureQuadrantColors } from '../../../test/media-measurements.ts';
import { convertImage } from './convert-image.ts';

const image = await generateImage({ width: 500 });

function generatePlainImage(width, height, background) {
  return sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();
}

async function measureMaxColorError(bytes, expectedColors = quadrantColors) {
  const actualValues = (await measureQuadrantColors(bytes)).flat();
  return Math.max(...expectedColors.flat().map((value, index) => Math.abs(value - actualValues[index])));
}

test.each([
  ['a JPEG with an EXIF orientation', () => sharp(image).rotate(270).withMetadata({ orientation: 6 })],
  ['a Display P3 JPEG', () => sharp(image).withIccProfile('p3')],
  ['a 16-bit PNG', () => sharp(image).toColourspace('rgb16').png()],
  ['a 16-bit Display P3 PNG', () => sharp(image).toColourspace('rgb16').withIccProfile('p3').png()],
  ['a WebP', () => sharp(image).webp()],
  ['a wide JPEG', () => sharp(image).extend({ left: 400, right: 400, background: 'black' })],
])('converts %s to an upright sRGB square', async (_, createPipeline) => {
  const { full } = await convertImage(await createPipeline().toBuffer(), 'cover');

  expect(await measureMaxColorError(full)).toBeLessThan(8);
});

test.each(['cmyk', 'b-w'])('converts the colour space %s to sRGB', async (colorSpace) => {
  const { full } = await convertImage(await sharp(image).toColourspace(colorSpace).toBuffer(), 'cover');

  expect(await sharp(full).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
});

test('does not show the colour that transparent pixels store', async () => {
  const { full } = await convertImage(await generatePlainImage(500, 500, '#ff00ff00'), 'cover');

  expect(await measureMaxColorError(full, Array(4).fill([255, 255, 255]))).toBe(0);
});

test('strips EXIF metadata', async () => {
  const original = await sharp(image)
    .withExif({ IFD0: { Artist: 'Legal Name' } })
    .toBuffer();

  const { full, thumbnail } = await convertImage(original, 'cover');

  expect([original, full, thumbnail].map((bytes) => bytes.includes('Legal Name'))).toEqual([
    true,
    false,
    false,
  ]);
});

test('accepts an avatar that would be too small for a cover', async () => {
  const { thumbnail } = await convertImage(await generateImage({ width: 200 }), 'avatar');

  expect(await measureMaxColorError(thumbnail)).toBeLessThan(8);
});

function setJpegSize(jpeg, sizePx) {
  const bytes = Buffer.from(jpeg);
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(sizePx, frameHeaderOffset + 5);
  bytes.writeUInt16BE(sizePx, frameHeaderOffset + 7);
  return bytes;
}

test.each([
  ['a side under 500 px', 'image_too_small', () => generateImage({ width: 900, height: 499 })],
  ['over 110 megapixels', 'file_too_large', () => setJpegSize(image, 11_000)],
  ['a truncated JPEG', 'image_unreadable', () => image.subarray(0, image.length / 2)],
  ['an empty file', 'image_unreadable', () => Buffer.alloc(0)],
  ['an SVG', 'image_unreadable', () => Buffer.from('<svg width="600" height="600"></svg>')],
])('rejects %s with %s', async (_, code, createFile) => {
  await expect(convertImage(await createFile(), 'cover')).rejects.toMatchObject({ code });
});
