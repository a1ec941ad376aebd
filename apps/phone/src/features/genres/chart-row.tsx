import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { QueueList } from '../playback/use-play-track.ts';
import { TrackMenuButton } from '../track-lists/track-menu-button.tsx';
import { TrackRow } from '../track-lists/track-row.tsx';
import { useTrack } from '../tracks/use-track.ts';

interface ChartRowProps {
  trackId: string;
  list: QueueList;
  rank: number;
}

export function ChartRow({ trackId, list, rank }: ChartRowProps): ReactNode {
  const score = useTrack(trackId, (track) => formatCount(track.score));

  return (
    <TrackRow
      trackId={trackId}
      list={list}
      rank={rank}
      trailing={
        <View style={styles.trailing}>
          <Text variant="label" accessibilityLabel={`Score ${score}`} isTabular>
            {score}
          </Text>
          <TrackMenuButton trackId={trackId} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
});
