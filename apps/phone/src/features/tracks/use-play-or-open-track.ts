import { useRouter } from 'expo-router';
import { usePlayTrack, type QueueList } from '../playback/use-play-track.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';

/** Returns a function that plays the track and queues the rest of `list`, or opens Song if it is playing. */
export function usePlayOrOpenTrack(trackId: string, list: QueueList | undefined): () => void {
  const router = useRouter();
  const playTrack = usePlayTrack();
  const { isPlaying } = useTrackPlayback(trackId);

  return () => (isPlaying ? router.navigate(`/tracks/${trackId}`) : playTrack(trackId, { list }));
}
