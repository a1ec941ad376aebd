import { getPoint } from '../touch.ts';

const longTitle = 'The Night We Drove to the Coast and Never Came Back (Extended Basement Version)';

async function openDiscover(page) {
  await page.goto('/');
  await page.getByText(/^0:0[3-9]$/).waitFor();
}

async function openSong({ page, server }, title) {
  await page.goto(`/tracks/${await server.getTrackId(title)}`);
  await page.getByRole('heading', { name: title }).waitFor();
}

async function setLongTextsAndCounts({ database }) {
  const counts = { playCount: 12_345_678, likeCount: 123_456, top8Count: 9999 };
  await database
    .updateTable('tracks')
    .set({ title: longTitle, explicit: true, ...counts })
    .execute();
  await database
    .updateTable('users')
    .set({ displayName: 'نور الهدى عبد الرحمن والفرقة الموسيقية الكبرى' })
    .execute();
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
  { name: 'discover', open: ({ page }) => openDiscover(page) },
  {
    name: 'discover-feedback',
    async open({ page }) {
      await page.goto('/');
      await page.getByRole('button', { name: 'More' }).tap();
    },
  },
  {
    name: 'discover-long-text',
    async open({ page, server }) {
      await setLongTextsAndCounts(server);
      await page.goto('/');
      await page.getByRole('button', { name: 'Pause Burst' }).tap();
    },
  },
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
    name: 'discover-loading',
    async open({ page }) {
      await page.route('**/v1/feed*', () => {});
      await page.goto('/');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'discover-empty',
    async open({ page, server }) {
      await server.database.updateTable('tracks').set({ state: 'failed' }).execute();
      await page.goto('/');
      await page.getByText('No new songs yet').waitFor();
    },
  },
  {
    name: 'discover-error',
    async open({ page }) {
      await page.route('**/v1/feed*', (route) => route.abort());
      await page.goto('/');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'song',
    async open({ page, server }) {
      await openSong({ page, server }, 'Low Tide Radio');
      const { x, y } = await getPoint(page.getByRole('slider'), 0.7);
      await page.touchscreen.tap(x, y);
      await page.getByText('Now playing').waitFor();
    },
  },
  {
    name: 'song-long-text',
    async open(context) {
      await setLongTextsAndCounts(context.server);
      await openSong(context, longTitle);
    },
  },
  { name: 'song-owner', open: (context) => openSong(context, 'Glass Orchard') },
  { name: 'song-processing', open: (context) => openUnpublishedSong(context, 'processing') },
  { name: 'song-failed', open: (context) => openUnpublishedSong(context, 'failed') },
];
