import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePendingTop8 } from '../../offline/pending-writes.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Text } from '../../ui/text.tsx';
import { color, spacing } from '../../ui/tokens.ts';

/** Whether the server has the Top 8 that is on screen. */
export function SaveStatus(): ReactNode {
  const isPending = usePendingTop8() !== undefined;
  const pendingLabel = useIsOnline() ? 'Saving…' : 'Will sync';
  const Icon = isPending ? Clock : Check;

  return (
    <View accessible aria-live="polite" style={styles.status}>
      <Icon size={16} color={color.textPrimary} />
      <Text variant="label">{isPending ? pendingLabel : 'Saved'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
