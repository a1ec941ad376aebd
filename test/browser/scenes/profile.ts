async function openProfile({ page, server }, userName) {
  await page.goto(`/users/${await server.getUserId(userName)}`);
  await page.getByRole('tab', { name: 'Likes' }).waitFor();
  await page
    .getByRole('button', { name: /^More options for/ })
    .first()
    .waitFor();
}

export const scenes = [
  { name: 'profile-artist', open: (context) => openProfile(context, 'odile') },
  { name: 'profile-listener', open: (context) => openProfile(context, 'anselm') },
  {
    name: 'profile-own',
    async open({ page }) {
      await page.goto('/profile');
      await page.getByRole('button', { name: 'Play all' }).waitFor();
    },
  },
  {
    name: 'profile-block',
    async open({ page, server }) {
      await openProfile({ page, server }, 'ferry');
      await page.getByRole('button', { name: 'More options', exact: true }).tap();
      await page.getByRole('button', { name: 'Block' }).tap();
    },
  },
  {
    name: 'profile-followers',
    async open({ page, server }) {
      await openProfile({ page, server }, 'odile');
      await page.getByRole('button', { name: /followers$/ }).tap();
      await page.getByRole('heading', { name: 'Followers' }).waitFor();
    },
  },
];
