import path from 'node:path';

const photoPath = path.join(import.meta.dirname, '../../../dev/server/demo/artwork/avatars/mika.webp');

export const scenes = [
  {
    name: 'profile-setup',
    userName: 'signe',
    async open({ page }) {
      await page.goto('/');
      page.on('filechooser', (fileChooser) => fileChooser.setFiles(photoPath));
      await page.getByRole('button', { name: 'Add photo' }).tap();
      await page.getByLabel('Display name').fill('Signe Halden');
      for (const name of ['Vocalist', 'R&B', 'Pop']) await page.getByRole('checkbox', { name }).tap();
      await page.getByLabel('Handle').fill('signe_halden');
      await page.getByText('Available').waitFor();
      await page.getByRole('heading').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'profile-setup-invalid',
    userName: 'signe',
    async open({ page }) {
      await page.goto('/');
      await page.getByLabel('Handle').fill('odilevarn');
      await page.getByText('That handle is taken.').waitFor();
      await page.getByRole('button', { name: 'Start listening' }).tap();
    },
  },
  {
    name: 'edit-profile-links',
    async open({ page }) {
      await page.goto('/edit-profile');
      await page.getByRole('button', { name: 'TikTok' }).tap();
      await page.getByRole('button', { name: 'Save' }).tap();
      await page.getByRole('button', { name: 'Website' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'edit-profile-discard',
    async open({ page }) {
      await page.goto('/edit-profile');
      await page.getByLabel('Display name').fill('نور الهدى عبد الرحمن والفرقة الموسيقية الكبرى');
      await page.getByRole('button', { name: 'Back' }).tap();
      await page.getByText('Discard your changes?').waitFor();
    },
  },
  {
    name: 'profile-setup-cancel',
    userName: 'signe',
    async open({ page }) {
      await page.goto('/');
      await page.getByRole('button', { name: 'Cancel' }).tap();
    },
  },
];
