import type { Page, Track } from '@music-discovery/contract';
import { loadTracks, type TrackDependencies } from './load-tracks.ts';

export async function loadTrackPage(
  dependencies: TrackDependencies,
  viewerId: string,
  idPage: Page<string>,
): Promise<Page<Track>> {
  return { ...idPage, items: await loadTracks(dependencies, viewerId, idPage.items) };
}
