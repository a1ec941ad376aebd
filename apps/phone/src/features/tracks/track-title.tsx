import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { spacing, type TextVariant } from '../../ui/tokens.ts';
import { ExplicitBadge } from './explicit-badge.tsx';

const maxDisplayTitleLength = 20;
const maxShortWindowTitleLength = 40;
const minTallWindowHeight = 700;

function getVariant(titleLength: number, windowHeight: number): TextVariant {
  if (windowHeight >= minTallWindowHeight) return titleLength <= maxDisplayTitleLength ? 'display' : 'title';
  return titleLength <= maxShortWindowTitleLength ? 'title' : 'heading';
}

interface TrackTitleProps {
  title: string;
  isExplicit: boolean;
  numberOfLines?: number;
}

/** The large title of Discover and Song. It is smaller when it is long or the phone is short. */
export function TrackTitle({ title, isExplicit, numberOfLines }: TrackTitleProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={getVariant(title.length, height)}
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
