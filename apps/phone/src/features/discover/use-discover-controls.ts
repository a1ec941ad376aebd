import { usePlayback } from '../playback/use-playback.ts';

interface DiscoverControls {
  selectCard: (index: number) => void;
  togglePause: () => void;
}

/** Both controls take the player over from a full song that is still playing. */
export function useDiscoverControls(): DiscoverControls {
  const { controller, discoverFeed } = usePlayback();
  const { queue } = discoverFeed;

  function selectCard(index: number): void {
    if (controller.isCurrentQueue(queue)) return controller.skipToIndex(index);
    queue.selectIndex(index);
    controller.playQueue(queue);
  }

  function togglePause(): void {
    if (controller.isCurrentQueue(queue)) controller.togglePause();
    else controller.playQueue(queue);
  }

  return { selectCard, togglePause };
}
