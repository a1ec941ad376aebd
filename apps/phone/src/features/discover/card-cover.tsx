import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, durationMs, radius, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { DiscoverItem } from '../playback/discover-feed.ts';
import type { PlaybackState } from '../playback/playback-state.ts';
import { usePlaybackState } from '../playback/use-playback.ts';
import { useDiscoverControls } from './use-discover-controls.ts';

const swipeActions = [
  { name: 'next', label: 'Next song' },
  { name: 'previous', label: 'Previous song' },
];

/** Fills the card's remaining height. A tap pauses; its accessibility actions replace the swipes. */
export function CardCover({ item, index }: { item: DiscoverItem; index: number }): ReactNode {
  const { selectCard, togglePause } = useDiscoverControls();
  const [coverSize, setCoverSize] = useState<number | null>(null);
  const hasFailed = usePlaybackState(
    ({ nowPlaying, status }) => nowPlaying?.key === item.key && status === 'failed',
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectCard(nativeEvent.actionName === 'next' ? index + 1 : Math.max(0, index - 1));
  }

  return (
    <Pressable
      accessibilityLabel={`Burst of ${item.track.title}`}
      accessibilityHint="Pauses or plays"
      accessibilityActions={swipeActions}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={togglePause}
      onLayout={({ nativeEvent: { layout } }) => setCoverSize(Math.min(layout.width, layout.height))}
      style={styles.area}
    >
      <View style={styles.centered}>
        {coverSize !== null && <CoverArt url={item.track.coverUrl} size={coverSize} isDimmed={hasFailed} />}
      </View>
      <View style={styles.centered}>
        <StatusLabel itemKey={item.key} />
      </View>
    </Pressable>
  );
}

function describeStatus(
  { status, isPausedForInactivity }: PlaybackState,
  isOnline: boolean,
): string | undefined {
  switch (status) {
    case 'playing':
      return undefined;
    case 'buffering':
      return 'Loading…';
    case 'paused':
      return isPausedForInactivity ? 'Still listening? Tap to continue' : 'Paused';
    case 'failed':
      return isOnline ? "Can't play this Burst. Tap to retry" : 'Needs a connection';
  }
}

function StatusLabel({ itemKey }: { itemKey: string }): ReactNode {
  const isOnline = useIsOnline();
  const label = usePlaybackState((state) =>
    state.nowPlaying?.key === itemKey ? describeStatus(state, isOnline) : undefined,
  );
  const isBuffering = usePlaybackState(
    (state) => state.nowPlaying?.key === itemKey && state.status === 'buffering',
  );
  useAnnouncement(isBuffering ? undefined : label);
  if (label === undefined) return null;

  return (
    // Every Burst buffers briefly, so the buffering label appears after a delay.
    <Animated.View
      key={label}
      aria-hidden={isBuffering}
      style={[styles.label, animations.fadeIn, isBuffering && animations.delayed]}
    >
      <Text variant="label" align="center">
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  label: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: color.background,
  },
});

const animations = css.create({
  fadeIn: {
    animationName: { from: { opacity: 0 } },
    animationDuration: durationMs.shift,
    animationFillMode: 'backwards',
  },
  delayed: { animationDelay: 700 },
});
