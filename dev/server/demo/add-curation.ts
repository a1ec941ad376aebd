import { endpoints } from '@music-discovery/contract';
import type { DemoTrackSlug } from './catalogue.ts';
import type { DemoContext } from './demo-context.ts';

const featuredSlugs: DemoTrackSlug[] = [
  'dry-season',
  'upstairs-noon',
  'night-bus',
  'cherry-soda',
  'low-tide-radio',
];

/** Makes the demo account a curator, with an active featured playlist and an open report. */
export async function addCuration({ clock, dependencies, users, tracks }: DemoContext): Promise<void> {
  await dependencies.database
    .updateTable('users')
    .set({ isCurator: true })
    .where('id', '=', users.mika.id)
    .execute();

  clock.setAge({ hours: 2 });
  const playlist = await users.mika.callEndpoint(endpoints.createFeaturedPlaylist, {
    body: { title: 'Open Stage Finalists', active: true },
  });
  for (const slug of featuredSlugs) {
    await users.mika.callEndpoint(endpoints.addFeaturedTrack, {
      params: { playlistId: playlist.id, trackId: tracks[slug].id },
    });
  }

  await users.tomo.callEndpoint(endpoints.createReport, {
    body: { reason: 'copyright', trackId: tracks['static-bloom'].id },
  });
}
