import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { formatCount } from '../../ui/format.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { StarBadge } from '../../ui/star-badge.tsx';
import { StatsRow } from '../../ui/stats-row.tsx';
import { Text } from '../../ui/text.tsx';
import { size, spacing } from '../../ui/tokens.ts';
import type { QueueList } from '../playback/use-play-track.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';
import { TrackMenuButton } from '../track-lists/track-menu-button.tsx';
import { ExplicitBadge } from '../tracks/explicit-badge.tsx';
import { useOfflineStatus } from '../tracks/use-offline-status.ts';
import { usePlayOrOpenTrack } from '../tracks/use-play-or-open-track.ts';
import { useTrack } from '../tracks/use-track.ts';

const coverToWindowRatio = 0.38;
const overhangToCoverRatio = 0.27;

interface ChartHeroProps {
  trackId: string;
  list: QueueList;
  /** Above the title: "No. 1 in Jazz". */
  label: string;
  /** Shows the rank and the score. The featured playlist has neither. */
  isRanked: boolean;
}

/** The first track of a chart. */
export function ChartHero({ trackId, list, label, isRanked }: ChartHeroProps): ReactNode {
  const coverSize = Math.round(useWindowDimensions().width * coverToWindowRatio);
  const track = useTrack(trackId);
  const offlineStatus = useOfflineStatus(track);
  const { isPlaying } = useTrackPlayback(trackId);
  const playOrOpenTrack = usePlayOrOpenTrack(trackId, list);
  if (!track) return null;

  const details = [
    label,
    isRanked && `Score ${formatCount(track.score)}`,
    track.explicit && 'Explicit',
    isPlaying && 'Playing',
    offlineStatus?.text,
  ];

  return (
    <View style={styles.hero}>
      <Pressable
        accessibilityLabel={`${track.title} by ${track.artist.displayName}`}
        aria-valuetext={details.filter(Boolean).join(', ')}
        onPress={playOrOpenTrack}
        style={styles.content}
      >
        <View>
          <CoverArt
            url={track.coverUrl}
            size={coverSize}
            isDimmed={offlineStatus?.isPlayable === false}
            disc={{ overhang: coverSize * overhangToCoverRatio, isPlaying }}
          />
          {isRanked && (
            <View style={styles.rank}>
              <StarBadge label="1" size={48} />
            </View>
          )}
        </View>
        <View style={styles.lines}>
          <Text variant="micro" color="accent" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="title" numberOfLines={2}>
            {track.title}
          </Text>
          <View style={styles.artistLine}>
            <Text variant="caption" numberOfLines={1} style={styles.artistName}>
              {track.artist.displayName}
            </Text>
            {track.explicit && <ExplicitBadge />}
          </View>
          <View style={styles.score}>
            {isRanked && <StatsRow stats={[{ count: track.score, label: 'score' }]} />}
          </View>
        </View>
      </Pressable>
      <View style={styles.menuButton}>
        <TrackMenuButton trackId={trackId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  rank: { position: 'absolute', left: -6, bottom: -8 },
  lines: { flex: 1, alignSelf: 'flex-end', gap: 2 },
  artistLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  artistName: { flexShrink: 1 },
  score: { justifyContent: 'center', minHeight: size.touchTarget, marginRight: spacing.section },
  menuButton: { position: 'absolute', right: 6, bottom: 0 },
});
