import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { color, spacing } from './tokens.ts';

interface ErrorStateProps {
  /** The failed operation, such as "Can't load these songs". */
  message: string;
  /** The cause, or the user's next step. */
  description?: string;
  /** The result is ignored, so a query's `refetch` can be passed. */
  onRetry?: () => unknown;
}

export function ErrorState({ message, description, onRetry }: ErrorStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <CircleAlert size={32} color={color.danger} />
      <Text role="alert" variant="heading" align="center">
        {message}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      )}
      {onRetry && (
        <Button
          label="Retry"
          variant="inverse"
          icon={RotateCw}
          onPress={() => onRetry()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.section,
  },
  button: { marginTop: spacing.md },
});
