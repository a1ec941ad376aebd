import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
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
  // `useFocusEffect` misses the focus that follows a `Stack.Protected` redirect, as after sign-in.
  const isFocused = useIsFocused();

  useEffect(() => {
    // The cards of the previous launch are shown at once, and the unseen ones are ranked again.
    void discoverFeed.reloadUpcomingCards();
  }, [discoverFeed]);

  useEffect(() => {
    if (!isFocused) return;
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
  }, [controller, deviceStatus, discoverFeed, isFocused]);
}
