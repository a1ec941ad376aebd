import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { color, size } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

interface InlineErrorProps {
  message: string | undefined;
}

/** Shows and announces `message`. Renders nothing while it is undefined. */
export function InlineError({ message }: InlineErrorProps): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert size={size.iconInline} color={color.danger} />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
