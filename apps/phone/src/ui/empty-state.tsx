import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import rightCover from '../../assets/covers/glass-orchard.webp';
import frontCover from '../../assets/covers/low-tide-radio.webp';
import leftCover from '../../assets/covers/night-bus.webp';
import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { radius, spacing } from './tokens.ts';

const coverSize = 88;

interface EmptyStateProps {
  title: string;
  /** One sentence that describes the user's next step. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.covers}>
        <Image source={leftCover} style={[styles.cover, styles.leftCover]} />
        <Image source={rightCover} style={[styles.cover, styles.rightCover]} />
        <Image source={frontCover} style={styles.cover} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.button} />}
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
  covers: { width: coverSize, height: coverSize, marginBottom: spacing.gutter },
  cover: { position: 'absolute', inset: 0, borderRadius: radius.field },
  leftCover: { transform: [{ translateX: -56 }, { translateY: 6 }, { rotate: '-12deg' }, { scale: 0.84 }] },
  rightCover: { transform: [{ translateX: 56 }, { translateY: 6 }, { rotate: '12deg' }, { scale: 0.84 }] },
  message: { maxWidth: 300 },
  button: { marginTop: spacing.md, paddingHorizontal: spacing.section },
});
