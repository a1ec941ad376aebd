import { endpoints } from '@music-discovery/contract';

async function openShareSheet({ page, server }, videoState) {
  const response = {
    json: { state: videoState, videoUrl: null },
    headers: { 'access-control-allow-origin': '*' },
  };
  await page.route('**/share-video', (route) => route.fulfill(response));
  await page.goto(`/t/${await server.getTrackId('Low Tide Radio')}`);
  await page.getByRole('slider').first().waitFor();
  await page.getByRole('button', { name: 'Share', exact: true }).last().tap();
}

export const scenes = [
  {
    name: 'share-sheet',
    async open(context) {
      await openShareSheet(context, 'rendering');
      await context.page.getByText('Preparing video…').waitFor();
    },
  },
  {
    name: 'share-sheet-failed',
    async open(context) {
      await openShareSheet(context, 'failed');
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'share-sheet-link-copied',
    async open(context) {
      await context.page.context().grantPermissions(['clipboard-write']);
      await openShareSheet(context, 'rendering');
      await context.page.getByRole('button', { name: 'Copy link' }).tap();
      await context.page.getByText(/copied/i).waitFor();
    },
  },
  {
    name: 'public-track-page',
    async open({ page, server, session }) {
      const params = { trackId: await server.getTrackId('Low Tide Radio') };
      await page.goto((await session.callEndpoint(endpoints.getTrack, { params })).shareUrl);
    },
  },
  {
    name: 'public-profile-page',
    async open({ page, session }) {
      await page.goto(session.user.profile.shareUrl);
    },
  },
];
