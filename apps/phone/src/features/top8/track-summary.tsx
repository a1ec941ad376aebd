import type { Track } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ExplicitBadge } from '../tracks/explicit-badge.tsx';
import { useTrack } from '../tracks/use-track.ts';

type TrackSummaryFields = Pick<Track, 'title' | 'explicit'> & { artistName: string; thumbnailUrl?: string };

/** A slot stays visible, and removable, even if its track is missing from the cache. */
const missingTrack: TrackSummaryFields = {
  title: 'Song unavailable',
  artistName: 'Unknown artist',
  explicit: false,
};

export function useTrackSummary(trackId: string): TrackSummaryFields {
  const track = useTrack(trackId, ({ title, artist, explicit, thumbnailUrl }) => ({
    title,
    artistName: artist.displayName,
    explicit,
    thumbnailUrl,
  }));
  return track ?? missingTrack;
}

/** A cover, title and artist without controls. */
export function TrackSummary({
  track,
  coverSize,
}: {
  track: TrackSummaryFields;
  coverSize?: number;
}): ReactNode {
  return (
    <View style={styles.summary}>
      <CoverArt url={track.thumbnailUrl} size={coverSize} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {track.title}
          </Text>
          {track.explicit && <ExplicitBadge />}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {track.artistName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
