import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';

interface FileCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** Describes the file that a step needs, or the one that was picked. */
export function FileCard({ icon: Icon, title, description }: FileCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.icon}>
        <Icon size={40} color={color.accent} />
      </View>
      <Text variant="heading" align="center" numberOfLines={3}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: '14%',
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
