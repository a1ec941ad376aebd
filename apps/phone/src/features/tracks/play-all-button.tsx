import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { usePlayList, type QueueList } from '../playback/use-play-track.ts';

/** Renders nothing while `list` is empty. */
export function PlayAllButton({ list }: { list: QueueList }): ReactNode {
  const playList = usePlayList();
  if (!list.items?.length) return null;

  return <Button label="Play all" variant="text" icon={Play} isIconFilled onPress={() => playList(list)} />;
}
