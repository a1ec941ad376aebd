export const scenes = [
  {
    name: 'explore-search',
    async open({ page }) {
      await page.goto('/explore');
      await page.getByLabel('Search people and songs').fill('o');
      await page.getByText('Paper Moons').waitFor();
    },
  },
];
