import { limits } from '@music-discovery/contract';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import { Waveform } from '../../ui/waveform.tsx';
import type { DiscoverItem } from '../playback/discover-feed.ts';
import { PlayPauseButton } from '../playback/play-pause-button.tsx';
import { isActiveStatus, type PlaybackState } from '../playback/playback-state.ts';
import { usePlaybackProgress } from '../playback/use-playback-progress.ts';
import { usePlaybackState } from '../playback/use-playback.ts';
import { useDiscoverControls } from './use-discover-controls.ts';

function getPositionMs({ nowPlaying, positionMs }: PlaybackState, itemKey: string): number {
  return nowPlaying?.key === itemKey ? positionMs : 0;
}

export function BurstProgress({ item }: { item: DiscoverItem }): ReactNode {
  const { togglePause } = useDiscoverControls();
  const isPlaying = usePlaybackState(
    ({ nowPlaying, status }) => nowPlaying?.key === item.key && isActiveStatus(status),
  );
  const progress = usePlaybackProgress(
    useCallback((state) => getPositionMs(state, item.key) / limits.burstDurationMs, [item.key]),
  );

  return (
    <View style={styles.row}>
      <PlayPauseButton subject="Burst" isPlaying={isPlaying} onPress={togglePause} />
      <View style={styles.waveform}>
        <Waveform peaks={item.track.burstPeaks} height={size.touchTarget} barWidth={4} progress={progress} />
      </View>
      <View accessible style={styles.times}>
        <ElapsedTime itemKey={item.key} />
        <Text variant="caption" color="textSecondary" isTabular>
          {formatDuration(limits.burstDurationMs)}
        </Text>
      </View>
    </View>
  );
}

/** A separate component, so that nothing else on the card renders when the second changes. */
function ElapsedTime({ itemKey }: { itemKey: string }): ReactNode {
  const elapsedTime = usePlaybackState((state) => formatDuration(getPositionMs(state, itemKey)));

  return (
    <Text variant="label" color="accent" isTabular>
      {elapsedTime}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: { flex: 1 },
  times: { minWidth: 40, alignItems: 'flex-end' },
});
