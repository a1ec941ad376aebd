export const scenes = [
  {
    name: 'genres-playing',
    async open({ page }) {
      await page.goto('/genres');
      await page.getByRole('button', { name: 'Paper Moons by Wren Talo' }).tap();
    },
  },
  {
    name: 'genres-featured',
    async open({ page }) {
      await page.goto('/genres');
      await page.getByRole('tab', { name: 'Featured' }).tap();
      await page.getByText('Chosen by our curators').waitFor();
    },
  },
];
