import { expect } from 'vitest';
import { getToneFrequencyHz } from '../../apps/server/test/media-generators.ts';
import { test } from './fixtures.ts';
import { publishToneTrack } from './tone-track.ts';
import { dragElement } from './touch.ts';

const pollOptions = { timeout: 60_000 };
const burstStartSecondsByTitle = { 'Early Burst': 3, 'Late Burst': 22 };

/** Runs in the page. Routes every audio element through an analyser on its way to the speakers. */
function installAudioProbe() {
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 8192, smoothingTimeConstant: 0 });
  analyser.connect(audioContext.destination);

  window.Audio = function createAudioElement(url) {
    const element = Object.assign(document.createElement('audio'), { crossOrigin: 'anonymous', src: url });
    audioContext.createMediaElementSource(element).connect(analyser);
    return element;
  };

  window.listAudibleFrequenciesHz = () => {
    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levelsDb);
    const binWidthHz = audioContext.sampleRate / analyser.fftSize;
    return [...levelsDb].flatMap((levelDb, binIndex) => (levelDb > -40 ? [binIndex * binWidthHz] : []));
  };
}

/** The titles of the Bursts whose part of the rising tone is in the audio output. */
async function listAudibleTitles(page) {
  const frequenciesHz = await page.evaluate(() => window.listAudibleFrequenciesHz());
  return Object.entries(burstStartSecondsByTitle)
    .filter(([, startSeconds]) =>
      frequenciesHz.some(
        (frequencyHz) =>
          frequencyHz >= getToneFrequencyHz(startSeconds) &&
          frequencyHz < getToneFrequencyHz(startSeconds + 15),
      ),
    )
    .map(([title]) => title);
}

test("outputs the next card's Burst, and only that, after a swipe", async ({ openApp, server }) => {
  await Promise.all(
    Object.entries(burstStartSecondsByTitle).map(([title, burstStartSeconds]) =>
      publishToneTrack(server, { title, burstStartSeconds }),
    ),
  );
  const page = await openApp('/genres');
  await page.evaluate(installAudioProbe);
  await page.getByRole('tab', { name: 'Discover' }).tap();
  const cardTitle = page.getByRole('heading', { name: /Burst$/ });
  const firstTitle = await cardTitle.textContent();
  const secondTitle = Object.keys(burstStartSecondsByTitle).find((title) => title !== firstTitle);
  await expect.poll(() => listAudibleTitles(page), pollOptions).toEqual([firstTitle]);
  // While paused, only the swipe can advance the feed.
  await page.getByRole('button', { name: 'Pause Burst' }).tap();
  await expect.poll(() => listAudibleTitles(page), pollOptions).toEqual([]);

  await dragElement(page.getByRole('button', { name: `Burst of ${firstTitle}` }), { y: -250 });

  await expect.poll(() => listAudibleTitles(page), pollOptions).toEqual([secondTitle]);
  await expect.poll(() => cardTitle.textContent(), pollOptions).toBe(secondTitle);
});
