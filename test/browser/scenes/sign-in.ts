async function submitEmail(page) {
  await page.getByLabel('Email', { exact: true }).fill('mika@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).tap();
}

export const scenes = [
  {
    name: 'sign-in',
    userName: null,
    async open({ page }) {
      await page.goto('/');
      await page.getByText('Music Discovery Social').waitFor();
    },
  },
  {
    name: 'sign-in-unreachable',
    userName: null,
    async open({ page }) {
      await page.route('**/v1/**', (route) => route.abort());
      await page.goto('/');
      await submitEmail(page);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-code',
    userName: null,
    async open({ page }) {
      await page.goto('/');
      await submitEmail(page);
      await page.getByLabel('Code', { exact: true }).fill('4071');
    },
  },
];
