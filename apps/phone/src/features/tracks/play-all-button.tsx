import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { usePlayTrack, type QueueList } from '../playback/use-play-track.ts';

/** Renders nothing while `list` is empty. */
export function PlayAllButton({ list }: { list: QueueList }): ReactNode {
  const playTrack = usePlayTrack();
  const firstTrackId = list.items?.[0];
  if (firstTrackId === undefined) return null;

  return (
    <Button
      label="Play all"
      variant="text"
      icon={Play}
      isIconFilled
      onPress={() => playTrack(firstTrackId, { list })}
    />
  );
}
