import { genreLabels, type FeedReason } from '@music-discovery/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Text } from '../../ui/text.tsx';
import { color, fontFamily, spacing } from '../../ui/tokens.ts';

const rowHeight = 22;
const iconProps = { size: 16, color: color.textSecondary };

interface ReasonDescription {
  icon: ReactNode;
  text: string;
  /** Follows `text`, in bold. */
  subject?: string;
}

function describeReason(reason: FeedReason): ReasonDescription {
  switch (reason.kind) {
    case 'liked_track':
      return {
        icon: <CoverArt url={reason.track.thumbnailUrl} size={rowHeight} />,
        text: 'Because you liked',
        subject: reason.track.title,
      };
    case 'followed_artist':
      return { icon: <UserRoundCheck {...iconProps} />, text: 'From an artist you follow' };
    case 'liked_by_followees':
      return { icon: <UsersRound {...iconProps} />, text: 'Liked by people you follow' };
    case 'new_track':
    case 'new_in_genre':
      return { icon: <Sparkles {...iconProps} color={color.accent} />, text: 'New release' };
    case 'popular_in_genre':
      return { icon: <TrendingUp {...iconProps} />, text: 'Popular in', subject: genreLabels[reason.genre] };
    case 'heard_before':
      return { icon: <RotateCcw {...iconProps} />, text: 'Heard before' };
  }
}

export function CardReason({ reason }: { reason: FeedReason }): ReactNode {
  const { icon, text, subject } = describeReason(reason);

  return (
    <View style={styles.row}>
      {icon}
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
        {text}
        {subject !== undefined && <Text variant="caption" style={styles.subject}>{` ${subject}`}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: rowHeight },
  text: { flex: 1 },
  subject: { fontFamily: fontFamily.textBold },
});
