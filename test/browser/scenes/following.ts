export const scenes = [
  {
    name: 'following',
    async open({ page }) {
      await page.goto('/following');
      await page.getByRole('button', { name: 'See all: Liked songs' }).waitFor();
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
