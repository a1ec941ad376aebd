import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import type { FilePicker } from '../files/use-file-picker.ts';

interface FileCardProps {
  picker: FilePicker;
  icon: LucideIcon;
  title: string;
  description: string;
}

/** Describes the file that a step needs, or the one that was picked. A tap opens `picker`. */
export function FileCard({ picker, icon: Icon, title, description }: FileCardProps): ReactNode {
  return (
    <Pressable
      accessibilityLabel={`${title}. ${description}`}
      accessibilityHint="Chooses a file"
      disabled={picker.isPending}
      onPress={picker.openPicker}
      style={styles.card}
    >
      <View style={styles.icon}>
        <Icon size={40} color={color.accent} />
      </View>
      <Text variant="heading" align="center" numberOfLines={3}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: '11%',
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  icon: {
    marginBottom: spacing.md,
    padding: spacing.section,
    borderRadius: radius.full,
    backgroundColor: color.accentSurface,
  },
});
