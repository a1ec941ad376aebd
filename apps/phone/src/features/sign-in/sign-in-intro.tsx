import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import collage from '../../../assets/sign-in-collage.webp';
import { Logo } from '../../ui/logo.tsx';
import { Text } from '../../ui/text.tsx';
import { color, getTranslucentBackground, spacing } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';

/** The collage fills the remaining height. */
export function SignInIntro(): ReactNode {
  const headlineVariant = useIsNarrowWindow() ? 'title' : 'display';

  return (
    <>
      <View aria-hidden style={styles.collage}>
        <Image source={collage} style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[
            getTranslucentBackground(0.75),
            getTranslucentBackground(0),
            getTranslucentBackground(0),
            color.background,
          ]}
          locations={[0, 0.25, 0.62, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.brand}>
          <Logo size={52} />
          <Text variant="heading" style={styles.appName}>
            Music Discovery Social
          </Text>
        </View>
        <Text role="heading" variant={headlineVariant}>
          Your next favourite{'\n'}song, in{' '}
          <Text variant={headlineVariant} color="accent">
            15 seconds.
          </Text>
        </Text>
        <Text color="textSecondary">Hear the best part first. Then meet the people who made it.</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, minHeight: 120, marginBottom: -spacing.gutter },
  text: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  appName: { flexShrink: 1 },
});
