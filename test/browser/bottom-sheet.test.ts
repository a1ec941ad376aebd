import { expect } from 'vitest';
import { test } from './fixtures.ts';
import { dragElement } from './touch.ts';

test('closes a sheet that is dragged down', async ({ openApp }) => {
  const page = await openApp('/settings');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  const sheetTitle = page.getByRole('heading', { name: /^Delete/ });

  await dragElement(sheetTitle, { y: 150 });

  await expect.poll(() => sheetTitle.count()).toBe(0);
});
