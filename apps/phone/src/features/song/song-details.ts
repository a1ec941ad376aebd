import type { Track } from '@music-discovery/contract';

/** The fields of a track that a like, a play or a follow does not change, so that Song does not render for them. */
export type SongDetails = Omit<
  Track,
  'artist' | 'audioUrl' | 'isLiked' | 'likeCount' | 'playCount' | 'score' | 'top8Count'
> & {
  artist: Omit<Track['artist'], 'isFollowed'>;
};

export function selectSongDetails(track: Track): SongDetails {
  const { audioUrl, isLiked, likeCount, playCount, score, top8Count, ...details } = track;
  const { isFollowed, ...artist } = track.artist;
  return { ...details, artist };
}
