import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawText } from './draw-text.ts';

const box = { width: 900, height: 290, align: 'centre' };

function drawTitle(text) {
  return drawText([{ text, fontFamily: 'Bricolage Grotesque', fontSizePx: 92 }], box);
}

// Pango draws every missing glyph as a box of the same size.
test.each([
  ['Latin', 'Ł', 'ệ'],
  ['Cyrillic', 'Ж', 'г'],
  ['Greek', 'Ψ', 'ι'],
  ['Devanagari', 'औ', 'र'],
  ['Arabic', 'ا', 'د'],
  ['Hebrew', 'ל', 'י'],
  ['Thai', 'โ', 'า'],
  ['Chinese', '夜', '一'],
  ['Japanese', 'あ', 'っ'],
  ['Korean', '밤', 'ㅡ'],
  ['mathematical', '𝓢', '𝓸'],
])('has glyphs for %s letters', async (_, firstLetter, secondLetter) => {
  const firstImage = await drawTitle(firstLetter);
  const secondImage = await drawTitle(secondLetter);

  expect(firstImage.info.height).not.toBe(secondImage.info.height);
});

test('draws emoji in colour', async () => {
  const { channels } = await sharp((await drawTitle('🔥')).data).stats();
  const [red, , blue] = channels;

  expect(red.mean).toBeGreaterThan(2 * blue.mean);
});

test('draws markup as text', async () => {
  const markupImage = await drawTitle("<b>'%</b>&amp;");
  const parsedMarkupImage = await drawTitle("'%&");

  expect(markupImage.info.width).toBeGreaterThan(2 * parsedMarkupImage.info.width);
});

test.each(['W'.repeat(80), '夜'.repeat(80), 'word '.repeat(16)])('fits %s in the box', async (title) => {
  const { info } = await drawTitle(title);

  expect(info.width).toBeLessThanOrEqual(box.width);
  expect(info.height).toBeLessThanOrEqual(box.height);
});
