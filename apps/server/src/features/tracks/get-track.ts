import type { Track, TrackOriginal, UploadAudio } from '@music-discovery/contract';
import { requireServedOriginal } from '../media/media-access.ts';
import { buildOriginalUrl } from '../media/media-urls.ts';
import { loadUploadAudio } from '../uploads/get-upload.ts';
import {
  createTrackNotFoundError,
  selectAvailableTracks,
  type ViewerAndTrack,
} from '../visibility/visibility.ts';
import { loadTrack, type TrackDependencies } from './load-tracks.ts';
import { requireEditableTrack, selectOwnTracks } from './own-track.ts';

export async function getTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const { database } = dependencies;
  await selectAvailableTracks(database, viewerId)
    .select('tracks.id')
    .where('tracks.id', '=', trackId)
    .unionAll(selectOwnTracks(database, viewerId).select('tracks.id').where('tracks.id', '=', trackId))
    .executeTakeFirstOrThrow(() => createTrackNotFoundError(trackId));
  return loadTrack(dependencies, { viewerId, trackId });
}

export async function getTrackAudio(
  dependencies: TrackDependencies,
  request: ViewerAndTrack,
): Promise<UploadAudio> {
  const track = await requireEditableTrack(dependencies.database, request);
  return loadUploadAudio(dependencies, track.audioUploadId);
}

export async function getTrackOriginal(
  dependencies: TrackDependencies,
  request: ViewerAndTrack,
): Promise<TrackOriginal> {
  const track = await requireEditableTrack(dependencies.database, request);
  const { fileName } = await requireServedOriginal(dependencies.database, track.id);
  return { fileName, downloadUrl: buildOriginalUrl(dependencies, track.id) };
}
