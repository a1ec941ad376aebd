import { expect } from 'vitest';
import { test } from './fixtures.ts';
import { publishToneTrack } from './tone-track.ts';
import { getPoint, startTouch } from './touch.ts';

/** Runs in the page. Collects the position of every seek in `window.seekPositionsSeconds`. */
function recordSeekPositions() {
  window.seekPositionsSeconds = [];
  window.Audio = function createAudioElement(url) {
    const element = Object.assign(document.createElement('audio'), { src: url });
    element.addEventListener('seeking', () => window.seekPositionsSeconds.push(element.currentTime));
    return element;
  };
}

test('seeks to where a drag on the waveform ends', async ({ openApp, server }) => {
  const track = await publishToneTrack(server);
  const page = await openApp(`/tracks/${track.id}`);
  await page.evaluate(recordSeekPositions);
  const seekBar = page.getByRole('slider', { name: 'Position' });
  const startPoint = await getPoint(seekBar, 0.25);
  const endPoint = await getPoint(seekBar, 0.75);

  const touch = await startTouch(page, startPoint);
  await touch.moveBy({ x: endPoint.x - startPoint.x });
  await touch.end();

  await expect
    .poll(() => page.evaluate(() => window.seekPositionsSeconds.at(-1)))
    .toBeCloseTo((0.75 * track.durationMs) / 1000, 0);
});
