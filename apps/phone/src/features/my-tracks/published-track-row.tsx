import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { formatCount, formatRelativeTime } from '../../ui/format.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { StarBadge } from '../../ui/star-badge.tsx';
import { StatusTag } from '../../ui/status-tag.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import { ExplicitBadge } from '../tracks/explicit-badge.tsx';
import { listTrackStats } from '../tracks/track-stats.ts';
import { useTrack } from '../tracks/use-track.ts';
import { OwnTrackMenu } from './own-track-menu.tsx';

const coverWidthRatio = 0.28;
const iconProps = { size: size.iconInline, color: color.textSecondary, fill: color.textSecondary };

function IconCount({ icon, count }: { icon: ReactNode; count: number }): ReactNode {
  return (
    <View style={styles.inline}>
      {icon}
      <Text variant="caption" color="textSecondary" isTabular>
        {formatCount(count)}
      </Text>
    </View>
  );
}

export function PublishedTrackRow({ trackId }: { trackId: string }): ReactNode {
  const router = useRouter();
  const { width: windowWidth } = useWindowDimensions();
  const track = useTrack(trackId);
  if (!track?.publishedAt) return null;

  const featuredStatus = `Featured: ${track.isFeatured ? 'Selected' : 'Not selected'}`;
  const statTexts = listTrackStats(track).map(({ count, label }) => `${count} ${label}`);

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityLabel={[track.title, ...statTexts, featuredStatus].join(', ')}
        accessibilityHint="Opens insights"
        onPress={() => router.navigate(`/tracks/${trackId}/insights`)}
        style={styles.summary}
      >
        <CoverArt url={track.thumbnailUrl} size={Math.round(windowWidth * coverWidthRatio)} />
        <View style={styles.lines}>
          <View style={styles.inline}>
            <Text variant="heading" numberOfLines={1} style={styles.title}>
              {track.title}
            </Text>
            {track.explicit && <ExplicitBadge />}
          </View>
          <Text variant="caption" color="textSecondary">
            Published {formatRelativeTime(track.publishedAt)}
          </Text>
          <View style={styles.counts}>
            <IconCount icon={<Play {...iconProps} />} count={track.playCount} />
            <IconCount icon={<Heart {...iconProps} />} count={track.likeCount} />
            <IconCount icon={<StarBadge size={16} color="textSecondary" />} count={track.top8Count} />
          </View>
          <StatusTag
            label={featuredStatus}
            variant={track.isFeatured ? 'accent' : 'neutral'}
            icon={track.isFeatured ? Award : undefined}
          />
        </View>
      </Pressable>
      <OwnTrackMenu trackId={trackId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginVertical: spacing.xs },
});
