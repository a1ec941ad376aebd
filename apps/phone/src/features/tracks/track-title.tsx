import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ExplicitBadge } from './explicit-badge.tsx';

const maxDisplayTitleLength = 20;
const minDisplayWindowHeight = 700;

interface TrackTitleProps {
  title: string;
  isExplicit: boolean;
  numberOfLines?: number;
}

/** The large title of Discover and Song. It is smaller when it is long or the phone is short. */
export function TrackTitle({ title, isExplicit, numberOfLines }: TrackTitleProps): ReactNode {
  const { height } = useWindowDimensions();
  const isLarge = title.length <= maxDisplayTitleLength && height >= minDisplayWindowHeight;

  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={isLarge ? 'display' : 'title'}
        numberOfLines={numberOfLines}
        style={styles.title}
      >
        {title}
      </Text>
      {isExplicit && <ExplicitBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
