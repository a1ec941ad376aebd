async function openProfile({ page, server }, userName) {
  await page.goto(`/users/${await server.getUserId(userName)}`);
  await page.getByRole('tab', { name: 'Likes' }).waitFor();
  await page
    .getByRole('button', { name: /^More options for/ })
    .first()
    .waitFor();
}

export const scenes = [
  { name: 'profile-listener', open: (context) => openProfile(context, 'anselm') },
  {
    name: 'profile-block',
    async open({ page, server }) {
      await openProfile({ page, server }, 'ferry');
      await page.getByRole('button', { name: 'More options', exact: true }).tap();
      await page.getByRole('button', { name: 'Block' }).tap();
    },
  },
];
