import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonGroup } from '../../ui/skeleton-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius, size, spacing } from '../../ui/tokens.ts';

/** The loading state of Discover and Song: a cover, a title, an artist, a waveform and the actions. */
export function PlayerPlaceholder(): ReactNode {
  return (
    <SkeletonGroup style={styles.placeholder}>
      <View style={styles.cover}>
        <Skeleton height="100%" borderRadius={radius.card} />
      </View>
      <Skeleton width="66%" height={34} />
      <Skeleton width="48%" height={size.touchTarget} borderRadius={radius.full} />
      <Skeleton height={size.touchTarget} />
      <Skeleton height={size.buttonLarge} borderRadius={radius.full} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  cover: { flexShrink: 1, width: '100%', aspectRatio: 1 },
});
