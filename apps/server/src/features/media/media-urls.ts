import { addHours } from 'date-fns/addHours';
import { createSignedUrl, type UrlDependencies } from './signed-urls.ts';

const audioUrlLifetimeHours = 24;

interface TrackMedia {
  id: string;
  coverUploadId: string;
  servedBurstStartMs: number | null;
}

interface TrackMediaUrls {
  coverUrl: string;
  thumbnailUrl: string;
  burstUrl: string | null;
  audioUrl: string;
}

/** Image and Burst URLs change only with their content, so that the phone can cache by URL. */
export function buildTrackMediaUrls(dependencies: UrlDependencies, track: TrackMedia): TrackMediaUrls {
  const trackPath = `/media/tracks/${track.id}`;
  const trackUrl = dependencies.config.PUBLIC_BASE_URL + trackPath;
  const audioExpiresAt = addHours(dependencies.clock.getNow(), audioUrlLifetimeHours);
  return {
    coverUrl: `${trackUrl}/covers/${track.coverUploadId}/full.jpg`,
    thumbnailUrl: `${trackUrl}/covers/${track.coverUploadId}/thumbnail.jpg`,
    burstUrl: track.servedBurstStartMs === null ? null : `${trackUrl}/bursts/${track.servedBurstStartMs}.m4a`,
    audioUrl: createSignedUrl(dependencies, `${trackPath}/audio.m4a`, audioExpiresAt),
  };
}

export function buildAvatarUrl(
  { config }: Pick<UrlDependencies, 'config'>,
  avatarUploadId: string | null,
): string | null {
  return avatarUploadId === null
    ? null
    : `${config.PUBLIC_BASE_URL}/media/avatars/${avatarUploadId}/thumbnail.jpg`;
}
