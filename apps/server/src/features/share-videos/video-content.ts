import type { NotNull } from 'kysely';
import { hash } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { buildTrackDirectoryKey } from '../media/media-keys.ts';
import { selectPublicTracks } from '../visibility/visibility.ts';

export type ContentDependencies = Pick<Dependencies, 'config' | 'database'>;

export interface VideoVersion {
  trackId: string;
  version: string;
}

/** Everything that a share video shows and plays. `version` is a hash of the other fields. */
export interface VideoContent extends VideoVersion {
  title: string;
  displayName: string;
  handle: string;
  hostName: string;
  coverUploadId: string;
  servedBurstStartMs: number;
  burstPeaks: Buffer;
}

/** Null unless the track is public and its artist allows share videos. */
export async function findVideoContent(
  { config, database }: ContentDependencies,
  trackId: string,
): Promise<VideoContent | null> {
  const row = await selectPublicTracks(database)
    .select(['title', 'displayName', 'handle', 'coverUploadId', 'servedBurstStartMs', 'burstPeaks'])
    .where('tracks.id', '=', trackId)
    .where('tracks.isShareVideoEnabled', '=', true)
    .$narrowType<{ handle: NotNull; servedBurstStartMs: NotNull }>()
    .executeTakeFirst();
  if (!row) return null;

  const content = { ...row, trackId, hostName: new URL(config.PUBLIC_BASE_URL).hostname };
  return { ...content, version: hash('sha256', JSON.stringify(content)).slice(0, 32) };
}

export function buildVideoDirectoryKey({ trackId, version }: VideoVersion): string {
  return `${buildTrackDirectoryKey(trackId)}/share-videos/${version}`;
}

export function buildVideoKey(video: VideoVersion): string {
  return `${buildVideoDirectoryKey(video)}/video.mp4`;
}
