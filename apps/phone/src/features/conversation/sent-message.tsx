import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { formatClockTime, formatDay, formatShortName } from '../chat/chat-format.ts';
import { MessageBubble } from '../chat/message-bubble.tsx';
import { TrackCard } from '../chat/track-card.tsx';
import { UnavailableNotice } from '../chat/unavailable-notice.tsx';
import { MessageActions } from './message-actions.tsx';
import type { SentRow } from './message-rows.ts';

const avatarSize = 28;

export function SentMessage({
  message,
  isAfterTimeGap,
  isFirstOfRun,
  isLastOfRun,
  isGroup,
}: SentRow & { isGroup: boolean }): ReactNode {
  const { viewerId } = useUserServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { body, sender, senderId, sentAt, track, trackId } = message;
  const isOwn = senderId === viewerId;
  const isSenderShown = isGroup && !isOwn;
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <View style={isFirstOfRun ? styles.firstOfRun : styles.withinRun}>
      {isAfterTimeGap && (
        <Text variant="micro" color="textSecondary" align="center" style={styles.timestamp}>
          {`${formatDay(sentAt)} ${formatClockTime(sentAt)}`}
        </Text>
      )}
      <View style={styles.row}>
        {isSenderShown && (
          <View style={styles.avatar}>
            {isLastOfRun && <Avatar url={sender.avatarUrl} name={sender.displayName} size={avatarSize} />}
          </View>
        )}
        <View style={[styles.parts, isOwn && styles.ownParts]}>
          {isSenderShown && isFirstOfRun && (
            <Text variant="micro" color="textSecondary" numberOfLines={1} style={styles.caption}>
              {formatShortName(sender.displayName)}
            </Text>
          )}
          {body !== null && (
            <MessageBubble
              body={body}
              senderName={isOwn ? null : sender.displayName}
              hasTail={isLastOfRun && trackId === null}
              onLongPress={openSheet}
            />
          )}
          {track && <TrackCard trackId={track.id} onLongPress={openSheet} />}
          {!track && trackId !== null && <UnavailableNotice text="Song unavailable" />}
          {body === null && trackId === null && <UnavailableNotice text="Message removed" />}
          {isOwn && isLastOfRun && (
            <Text variant="micro" color="textSecondary" style={styles.caption}>
              {formatClockTime(sentAt)}
            </Text>
          )}
        </View>
      </View>
      <MessageActions message={message} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  firstOfRun: { paddingTop: spacing.sm },
  withinRun: { paddingTop: spacing.xs },
  timestamp: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  avatar: { width: avatarSize },
  parts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  ownParts: { alignItems: 'flex-end' },
  caption: { paddingHorizontal: spacing.xs },
});
