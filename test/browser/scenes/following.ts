export const scenes = [
  {
    name: 'following',
    async open({ page }) {
      await page.goto('/following');
      await page.getByRole('button', { name: 'See all: Liked songs' }).waitFor();
    },
  },
  {
    name: 'following-offline',
    async open({ page }) {
      await page.goto('/following');
      await page.getByRole('button', { name: 'See all: New from your artists' }).waitFor();
      await page.getByRole('button', { name: 'See all: Liked songs' }).waitFor();
      await page.getByRole('tab', { name: 'Discover' }).tap();
      const likeButton = page.getByRole('button', { name: 'Like', exact: true }).first();
      await page.getByText(/^0:0[3-9]$/).waitFor();
      await page.context().setOffline(true);
      await likeButton.tap();
      await page.getByRole('tab', { name: 'Following' }).tap();
      await page.getByText('Like will sync').last().waitFor();
    },
  },
  {
    name: 'following-empty',
    async open({ page, server, session }) {
      await server.database.deleteFrom('follows').where('followerId', '=', session.user.id).execute();
      await server.database.deleteFrom('likes').where('userId', '=', session.user.id).execute();
      await page.goto('/following');
      await page.getByRole('button', { name: 'Find artists' }).waitFor();
    },
  },
];
