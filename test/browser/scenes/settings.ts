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
    name: 'settings-delete-account',
    async open({ page }) {
      await page.goto('/settings');
      await page.getByRole('button', { name: 'Delete account' }).tap();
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
];
