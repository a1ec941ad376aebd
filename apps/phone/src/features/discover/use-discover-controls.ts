import { usePlayback } from '../playback/use-playback.ts';

interface DiscoverControls {
  selectCard: (index: number) => void;
  togglePause: () => void;
}

/** Both controls replace the playing queue if it is not Discover's. */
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
