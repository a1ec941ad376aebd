import { getPoint } from '../touch.ts';

async function openDiscover(page) {
  await page.goto('/');
  await page.getByText(/^0:0[3-9]$/).waitFor();
}

async function openSong({ page, server }, title) {
  await page.goto(`/tracks/${await server.getTrackId(title)}`);
  await page.getByRole('heading', { name: title }).waitFor();
}

async function openUnpublishedSong(context, state) {
  await context.server.database
    .updateTable('tracks')
    .set({ state, publishedAt: null, servedBurstStartMs: null })
    .where('title', '=', 'Glass Orchard')
    .execute();
  await openSong(context, 'Glass Orchard');
}

export const scenes = [
  { name: 'discover-playing', open: ({ page }) => openDiscover(page) },
  {
    name: 'discover-offline-mini-player',
    async open({ page }) {
      await page.goto('/');
      await page.getByRole('button', { name: 'Full song' }).tap();
      await page
        .getByRole('slider')
        .getByText(/^0:0[3-9]$/)
        .waitFor();
      await page.getByRole('button', { name: 'Close' }).tap();
      await page.context().setOffline(true);
      await page.getByText("You're offline").waitFor();
    },
  },
  {
    name: 'song-playing',
    async open({ page, server }) {
      await openSong({ page, server }, 'Low Tide Radio');
      const { x, y } = await getPoint(page.getByRole('slider'), 0.7);
      await page.touchscreen.tap(x, y);
      await page.getByText('Now playing').waitFor();
    },
  },
  { name: 'song-processing', open: (context) => openUnpublishedSong(context, 'processing') },
  { name: 'song-failed', open: (context) => openUnpublishedSong(context, 'failed') },
];
