import { expect } from 'vitest';
import { test } from './fixtures.ts';

test("signs in through the fake provider's pop-up window", async ({ openApp, server, session }) => {
  const page = await openApp('/', { isSignedIn: false });

  await page.getByRole('button', { name: 'Continue with Google' }).tap();

  await page.getByRole('tab', { name: 'Discover' }).waitFor();
  const identities = await server.database.selectFrom('identities').select('userId').execute();
  expect(identities).toEqual([{ userId: session.user.id }]);
});
