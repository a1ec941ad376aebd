import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { SeparatedRow } from '../../ui/separated-row.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import type { QueueList } from '../playback/use-play-track.ts';
import { useTrackPlayback } from '../playback/use-playback.ts';
import { ExplicitBadge } from '../tracks/explicit-badge.tsx';
import { useOfflineStatus } from '../tracks/use-offline-status.ts';
import { usePlayOrOpenTrack } from '../tracks/use-play-or-open-track.ts';
import { useTrack } from '../tracks/use-track.ts';
import { TrackMenuButton } from './track-menu-button.tsx';

interface TrackRowProps {
  trackId: string;
  /** The list whose remaining tracks are queued after this one. */
  list?: QueueList;
  rank?: number;
  /** Defaults to the artist's name. */
  subtitle?: string;
  /** Defaults to a `TrackMenuButton`. Pass null for none. */
  trailing?: ReactNode;
  /** Replaces the default, which plays the track, or opens Song if it is already playing. */
  onPress?: () => void;
}

export function TrackRow({ trackId, list, rank, subtitle, trailing, onPress }: TrackRowProps): ReactNode {
  const playOrOpenTrack = usePlayOrOpenTrack(trackId, list);
  const { isCurrent, isPlaying } = useTrackPlayback(trackId);
  const track = useTrack(trackId, ({ id, title, artist, explicit, thumbnailUrl, burstUrl }) => ({
    id,
    title,
    artistName: artist.displayName,
    explicit,
    thumbnailUrl,
    burstUrl,
  }));
  const offlineStatus = useOfflineStatus(track);
  if (!track) return null;

  const isDimmed = offlineStatus?.isPlayable === false;
  const idleColor = isDimmed ? 'textSecondary' : 'textPrimary';
  const titleColor = isCurrent ? 'accent' : idleColor;
  const details = [
    rank && `Number ${rank}`,
    subtitle,
    track.explicit && 'Explicit',
    isPlaying && 'Playing',
    offlineStatus?.text,
  ];

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityLabel={`${track.title} by ${track.artistName}`}
        aria-valuetext={details.filter(Boolean).join(', ')}
        onPress={onPress ?? playOrOpenTrack}
        style={styles.content}
      >
        {rank !== undefined && (
          <Text variant="heading" color={titleColor} align="center" isTabular style={styles.rank}>
            {rank}
          </Text>
        )}
        <CoverArt url={track.thumbnailUrl} isDimmed={isDimmed} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="bodyStrong" color={titleColor} numberOfLines={1} style={styles.shrinkable}>
              {track.title}
            </Text>
            {track.explicit && <ExplicitBadge />}
          </View>
          <SeparatedRow>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle ?? track.artistName}
            </Text>
            {offlineStatus && (
              <View style={styles.line}>
                <offlineStatus.icon size={size.iconInline} color={color.textSecondary} />
                <Text variant="caption" color="textSecondary" style={styles.shrinkable}>
                  {offlineStatus.text}
                </Text>
              </View>
            )}
          </SeparatedRow>
        </View>
        {isPlaying && <AudioLines size={size.iconSmall} color={color.accent} />}
      </Pressable>
      {trailing === undefined ? <TrackMenuButton trackId={trackId} /> : trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // A 44 pt icon button supplies the rest of the right gutter.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: 6,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.row },
  rank: { minWidth: 22 },
  lines: { flex: 1, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
