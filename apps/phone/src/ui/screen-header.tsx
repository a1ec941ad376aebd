import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Text } from './text.tsx';
import { size, spacing } from './tokens.ts';

/** The title shares one line with the buttons. */
const maxTitleFontScale = 1.15;

const backButtons = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  collapse: { icon: ChevronDown, accessibilityLabel: 'Close' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

interface ScreenHeaderProps {
  title?: string;
  /** 'large' is the left-aligned title of a tab. 'compact' is a small centred title. */
  variant?: 'large' | 'compact';
  /** Shows the back button. */
  onBack?: () => void;
  backIcon?: keyof typeof backButtons;
  /** Controls at the right edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'large',
  onBack,
  backIcon = 'back',
  actions,
}: ScreenHeaderProps): ReactNode {
  const isCompact = variant === 'compact';
  const backButton = onBack && <IconButton {...backButtons[backIcon]} onPress={() => onBack()} />;

  return (
    <View style={styles.header}>
      {isCompact ? <View style={styles.side}>{backButton}</View> : backButton}
      {title !== undefined && (
        <Text
          role="heading"
          variant={isCompact ? 'bodyStrong' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxTitleFontScale}
          style={isCompact ? styles.compactTitle : styles.largeTitle}
        >
          {title}
        </Text>
      )}
      <View style={[styles.actions, isCompact && styles.side]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  side: { flex: 1, minWidth: size.touchTarget },
  compactTitle: { maxWidth: '60%' },
  largeTitle: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: size.touchTarget,
    marginLeft: 'auto',
  },
});
