import { expect } from 'vitest';
import { test } from './fixtures.ts';

test("signs in to the demo account through the fake provider's pop-up window", async ({
  openApp,
  server,
}) => {
  const page = await openApp({ userName: null, path: '/' });

  await page.getByRole('button', { name: 'Continue with Google' }).tap();

  await page.getByRole('tab', { name: 'Discover' }).waitFor();
  const identities = await server.database.selectFrom('identities').select('userId').execute();
  expect(identities).toEqual([{ userId: await server.getUserId('mika') }]);
});
