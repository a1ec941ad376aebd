import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import type { ImageVariant } from './media-keys.ts';
import { createSignedUrl, type UrlDependencies } from './signed-urls.ts';

const signedUrlLifetimeHours = 24;
const originalUrlLifetimeMinutes = 10;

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

function buildAudioUrl(dependencies: UrlDependencies, path: string): string {
  return createSignedUrl(dependencies, path, addHours(dependencies.clock.getNow(), signedUrlLifetimeHours));
}

export function buildCoverUrl(
  dependencies: UrlDependencies,
  track: TrackMedia,
  variant: ImageVariant,
): string {
  const path = `/media/tracks/${track.id}/covers/${track.coverUploadId}/${variant}.jpg`;
  const wasPublished = track.servedBurstStartMs !== null;
  if (wasPublished) return dependencies.config.PUBLIC_BASE_URL + path;
  // The expiry is rounded, so that the URL stays the same while the owner polls the track.
  const expiresAt = addHours(startOfHour(dependencies.clock.getNow()), signedUrlLifetimeHours);
  return createSignedUrl(dependencies, path, expiresAt);
}

/** A published track's image and Burst URLs change only with their content, so the phone caches by URL. */
export function buildTrackMediaUrls(dependencies: UrlDependencies, track: TrackMedia): TrackMediaUrls {
  const trackPath = `/media/tracks/${track.id}`;
  const trackUrl = dependencies.config.PUBLIC_BASE_URL + trackPath;
  return {
    coverUrl: buildCoverUrl(dependencies, track, 'full'),
    thumbnailUrl: buildCoverUrl(dependencies, track, 'thumbnail'),
    burstUrl: track.servedBurstStartMs === null ? null : `${trackUrl}/bursts/${track.servedBurstStartMs}.m4a`,
    audioUrl: buildAudioUrl(dependencies, `${trackPath}/audio.m4a`),
  };
}

export function buildPreviewUrl(dependencies: UrlDependencies, audioUploadId: string): string {
  return buildAudioUrl(dependencies, `/media/uploads/${audioUploadId}/preview.m4a`);
}

export function buildOriginalUrl(dependencies: UrlDependencies, trackId: string): string {
  const expiresAt = addMinutes(dependencies.clock.getNow(), originalUrlLifetimeMinutes);
  return createSignedUrl(dependencies, `/media/tracks/${trackId}/original`, expiresAt);
}

export function buildAvatarUrl(
  { config }: Pick<UrlDependencies, 'config'>,
  avatarUploadId: string | null,
  variant: ImageVariant = 'thumbnail',
): string | null {
  return avatarUploadId === null
    ? null
    : `${config.PUBLIC_BASE_URL}/media/avatars/${avatarUploadId}/${variant}.jpg`;
}
