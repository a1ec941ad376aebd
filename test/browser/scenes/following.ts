export const scenes = [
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
];
