import { endpoints } from '@music-discovery/contract';

async function openPlaylists(page) {
  await page.goto('/curation');
  await page.getByRole('tab', { name: 'Featured playlists' }).tap();
  await page.getByText('Open Stage Finalists').waitFor();
}

export const scenes = [
  {
    name: 'curation-reports',
    async open({ page, server }) {
      const reporter = await server.signIn('bex');
      await reporter.callEndpoint(endpoints.createReport, {
        body: { reason: 'spam', userId: await server.getUserId('dov') },
      });
      await page.goto('/curation');
      await page.getByRole('button', { name: 'Play song' }).tap();
    },
  },
  {
    name: 'curation-upheld',
    async open({ page }) {
      await page.goto('/curation');
      await page.getByRole('button', { name: 'Remove song' }).tap();
      await page.getByRole('button', { name: 'Remove', exact: true }).tap();
      await page.getByText('No open reports').waitFor();
      await page.getByRole('tab', { name: 'Upheld' }).tap();
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  { name: 'curation-playlists', open: ({ page }) => openPlaylists(page) },
  {
    name: 'curation-report-sheet',
    async open({ page, server }) {
      await page.goto(`/tracks/${await server.getTrackId('Night Bus')}`);
      await page.getByRole('button', { name: 'Report' }).tap();
      await page.getByRole('radio', { name: 'Copyright' }).tap();
    },
  },
  {
    name: 'curation-activate-playlist',
    async open({ page, server }) {
      await server.database.updateTable('featuredPlaylists').set({ active: false }).execute();
      await openPlaylists(page);
      await page.getByText('Open Stage Finalists').tap();
      await page.getByRole('switch', { name: 'Active' }).tap();
    },
  },
];
