import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useDependencies } from '../../dependencies.ts';
import { isOnlineInForeground } from '../../offline/device-status.ts';
import { isActiveStatus } from '../playback/playback-state.ts';
import { usePlayback } from '../playback/use-playback.ts';

/**
 * Plays Bursts while Discover is the focused screen. Locking the phone does not change the focus.
 * A full track that is playing is not interrupted.
 */
export function useDiscoverAutoplay(): void {
  const { deviceStatus } = useDependencies();
  const { controller, discoverFeed } = usePlayback();

  useEffect(() => {
    // The cards of the previous launch are shown at once, and the unseen ones are ranked again.
    void discoverFeed.reloadUpcomingCards();
  }, [discoverFeed]);

  useFocusEffect(
    useCallback(() => {
      const { queue } = discoverFeed;
      if (isActiveStatus(controller.store.getState().status)) void queue.refill();
      else controller.playQueue(queue);

      const unsubscribe = deviceStatus.subscribe((status) => {
        // In the background, the headphones can have been unplugged since the audio stopped.
        if (!isOnlineInForeground(status)) return;
        void queue.refill();
        if (controller.isCurrentQueue(queue) && controller.store.getState().status === 'failed')
          controller.resume();
      });

      return () => {
        unsubscribe();
        if (controller.isCurrentQueue(queue)) controller.stop();
      };
    }, [controller, deviceStatus, discoverFeed]),
  );
}
