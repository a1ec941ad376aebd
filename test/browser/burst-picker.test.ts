import { expect } from 'vitest';
import { generateToneM4a } from '../../apps/server/test/media-generators.ts';
import { test } from './fixtures.ts';
import { dragElement } from './touch.ts';
import { goToBurstStep } from './upload-steps.ts';

test('stops a dragged Burst window at the end of the track', async ({ openApp }) => {
  const page = await openApp('/upload');
  await goToBurstStep(page, { name: 'tone.m4a', mimeType: 'audio/mp4', buffer: await generateToneM4a(40.5) });
  const slider = page.getByRole('slider', { name: 'Burst start' });

  await dragElement(slider, { x: 170 });

  await expect.poll(() => slider.getAttribute('aria-valuetext')).toBe('0:25');
});
