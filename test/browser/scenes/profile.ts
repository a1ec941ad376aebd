export const scenes = [
  {
    name: 'profile-listener',
    async open({ page, server }) {
      await page.goto(`/users/${await server.getUserId('anselm')}`);
      await page.getByRole('button', { name: 'More options for' }).first().waitFor();
    },
  },
  {
    name: 'profile-connection-request',
    async open({ page, server }) {
      await page.goto(`/users/${await server.getUserId('tomo')}`);
      await page.getByRole('button', { name: 'Respond' }).tap();
    },
  },
];
