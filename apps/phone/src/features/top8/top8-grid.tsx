import { limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';
import { PlayingBadge } from '../tracks/playing-badge.tsx';
import { useOfflineStatus } from '../tracks/use-offline-status.ts';
import { usePlayOrOpenTrack } from '../tracks/use-play-or-open-track.ts';
import { useTrack } from '../tracks/use-track.ts';
import { useTrackSummary } from './track-summary.tsx';

const columnCount = 4;
const tileGap = 6;

/** Shows placeholders while `trackIds` is undefined. Empty slots complete the last row. */
export function Top8Grid({ trackIds }: { trackIds: string[] | undefined }): ReactNode {
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const tileSize = Math.floor((gridWidth - (columnCount - 1) * tileGap) / columnCount);
  const slotCount = trackIds && trackIds.length <= columnCount ? columnCount : limits.maxTop8Count;

  function renderSlot(index: number): ReactNode {
    if (!trackIds) return <Skeleton key={index} width={tileSize} height={tileSize} />;
    const trackId = trackIds[index];
    if (trackId) return <Top8Tile key={trackId} trackId={trackId} trackIds={trackIds} tileSize={tileSize} />;
    return (
      <View key={index} aria-hidden style={[styles.emptySlot, { width: tileSize, height: tileSize }]}>
        <Text variant="heading" color="textSecondary">
          {index + 1}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.grid}>{Array.from({ length: slotCount }, (_, index) => renderSlot(index))}</View>
  );
}

interface Top8TileProps {
  trackId: string;
  trackIds: string[];
  tileSize: number;
}

function Top8Tile({ trackId, trackIds, tileSize }: Top8TileProps): ReactNode {
  const track = useTrackSummary(trackId);
  const offlineStatus = useOfflineStatus(useTrack(trackId, ({ id, burstUrl }) => ({ id, burstUrl })));
  const { isPlaying } = useTrackPlayback(trackId);
  const playOrOpenTrack = usePlayOrOpenTrack(trackId, { items: trackIds });
  const rank = trackIds.indexOf(trackId) + 1;

  return (
    <Pressable
      accessibilityLabel={`Number ${rank}, ${track.title} by ${track.artistName}`}
      aria-valuetext={isPlaying ? 'Playing' : offlineStatus?.text}
      onPress={playOrOpenTrack}
    >
      <CoverArt url={track.thumbnailUrl} size={tileSize} isDimmed={offlineStatus?.isPlayable === false} />
      <View style={[styles.rank, rank === 1 && styles.firstRank]}>
        <Text variant="label" color={rank === 1 ? 'onAccent' : 'textPrimary'} allowFontScaling={false}>
          {rank}
        </Text>
      </View>
      {isPlaying && <PlayingBadge />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: tileGap,
    paddingHorizontal: spacing.gutter,
  },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: color.outline,
    borderRadius: radius.thumbnail,
  },
  rank: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 25,
    height: 25,
    borderTopLeftRadius: radius.thumbnail - 1,
    borderBottomRightRadius: radius.thumbnail,
    backgroundColor: color.background,
  },
  firstRank: { backgroundColor: color.accent },
});
