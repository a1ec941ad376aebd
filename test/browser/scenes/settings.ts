import { endpoints } from '@music-discovery/contract';

export const scenes = [
  {
    name: 'settings-account',
    async open({ page }) {
      await page.goto('/settings');
      await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-blocked-users',
    async open({ page, server, session }) {
      for (const userName of ['tomo', 'pia']) {
        await session.callEndpoint(endpoints.blockUser, {
          params: { userId: await server.getUserId(userName) },
        });
      }
      await page.goto('/settings/blocked-users');
      await page.getByText('Unblock').first().waitFor();
    },
  },
  {
    name: 'settings-sign-out-unsynced',
    async open({ page }) {
      await page.goto('/liked-songs');
      const likeButton = page.getByRole('button', { name: 'Unlike Static Bloom' }).last();
      await likeButton.waitFor();
      await page.context().setOffline(true);
      await likeButton.tap();
      await page.getByRole('tab', { name: 'Profile' }).tap();
      await page.getByRole('button', { name: 'Settings' }).tap();
      await page.getByRole('button', { name: 'Sign out' }).tap();
      await page.getByText('Sign out before syncing?').waitFor();
    },
  },
];
