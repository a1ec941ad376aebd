import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color } from '../../ui/tokens.ts';

export const bubbleRadius = 20;
const tailRadius = 6;

interface MessageBubbleProps {
  body: string;
  /** Null for the user's own message. */
  senderName: string | null;
  hasTail: boolean;
  onLongPress: () => void;
}

export function MessageBubble({ body, senderName, hasTail, onLongPress }: MessageBubbleProps): ReactNode {
  const isOwn = senderName === null;
  const tailStyle = isOwn ? styles.ownTail : styles.receivedTail;

  return (
    <Pressable
      role="article"
      accessibilityLabel={`${senderName ?? 'You'}: ${body}`}
      accessibilityActions={[{ name: 'longpress', label: 'Message options' }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[styles.bubble, isOwn && styles.own, hasTail && tailStyle]}
    >
      <Text color={isOwn ? 'onAccent' : 'textPrimary'} style={styles.body}>
        {body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: bubbleRadius,
    backgroundColor: color.surfaceRaised,
  },
  own: { backgroundColor: color.surfaceInverse },
  ownTail: { borderBottomRightRadius: tailRadius },
  receivedTail: { borderBottomLeftRadius: tailRadius },
  body: { textAlign: 'auto' },
});
