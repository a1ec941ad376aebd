import { endpoints } from '@music-discovery/contract';
import { chooseFile, goToBurstStep, goToDetailsStep } from '../upload-steps.ts';

/** Opens Upload from My Tracks, and returns a demo song as a file to pick. */
async function openUpload({ page, server, session }) {
  const params = { trackId: await server.getTrackId('Glass Orchard') };
  const { audioUrl } = await session.callEndpoint(endpoints.getTrack, { params });
  await page.goto('/my-tracks');
  await page.getByRole('button', { name: 'Upload a track' }).last().tap();
  return {
    name: 'Glass Orchard.m4a',
    mimeType: 'audio/mp4',
    buffer: Buffer.from(await (await fetch(audioUrl)).bytes()),
  };
}

async function openMyTracksWithDraft(context) {
  await goToDetailsStep(context.page, await openUpload(context));
  await context.page.goto('/my-tracks');
  await context.page.getByText('Tap for insights').waitFor();
}

export const scenes = [
  {
    name: 'upload-cover-offline',
    async open(context) {
      const audioFile = await openUpload(context);
      await context.page.context().setOffline(true);
      await chooseFile(context.page, 'Choose audio file', audioFile);
      await context.page.getByText('Add a cover').waitFor();
    },
  },
  {
    name: 'upload-details',
    open: async (context) => goToDetailsStep(context.page, await openUpload(context)),
  },
  {
    name: 'upload-burst',
    open: async (context) => goToBurstStep(context.page, await openUpload(context)),
  },
  { name: 'my-tracks-draft', open: openMyTracksWithDraft },
  {
    name: 'my-tracks-delete-draft',
    async open(context) {
      await openMyTracksWithDraft(context);
      await context.page.getByText(/^Draft/).tap();
      await context.page.getByRole('button', { name: 'Delete draft' }).tap();
    },
  },
];
