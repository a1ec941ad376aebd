import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { usePlayAll, type QueueList } from '../playback/use-play-track.ts';

/** Renders nothing while `list` is empty. */
export function PlayAllButton({ list }: { list: QueueList }): ReactNode {
  const playAll = usePlayAll();
  if (!list.items?.length) return null;

  return <Button label="Play all" variant="text" icon={Play} isIconFilled onPress={() => playAll(list)} />;
}
