export const scenes = [
  {
    name: 'explore',
    async open({ page }) {
      await page.goto('/explore');
      await page.getByRole('button', { name: 'See all: People to follow' }).waitFor();
    },
  },
  {
    name: 'explore-search',
    async open({ page }) {
      await page.goto('/explore');
      await page.getByLabel('Search people and songs').fill('o');
      await page.getByText('Paper Moons').waitFor();
    },
  },
  {
    name: 'explore-open-calls',
    async open({ page }) {
      await page.goto('/explore/open-calls');
      await page.getByText('Looking for a vocalist').last().waitFor();
    },
  },
];
