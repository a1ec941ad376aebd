import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import { bubbleRadius } from './message-bubble.tsx';

/** An outlined bubble for removed or hidden content. */
export function UnavailableNotice({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.notice}>
      <CircleSlash size={size.iconSmall} color={color.textSecondary} />
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: color.divider,
    borderRadius: bubbleRadius,
  },
});
