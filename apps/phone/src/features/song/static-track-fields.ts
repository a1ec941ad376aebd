import type { Track } from '@music-discovery/contract';

/** The fields of a track that a like, a play or a follow does not change, so that Song does not render for them. */
export type StaticTrackFields = Omit<
  Track,
  'artist' | 'audioUrl' | 'isLiked' | 'likeCount' | 'playCount' | 'score' | 'top8Count'
> & {
  artist: Omit<Track['artist'], 'isFollowed'>;
};

export function selectStaticTrackFields(track: Track): StaticTrackFields {
  const { audioUrl, isLiked, likeCount, playCount, score, top8Count, ...fields } = track;
  const { isFollowed, ...artist } = track.artist;
  return { ...fields, artist };
}
