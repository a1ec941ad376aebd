import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { color, type ColorName, maxFontScale, type TextVariant, typography } from './tokens.ts';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to 'left', so that a right-to-left name stays beside its cover or avatar. */
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for timers and scores. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color: colorName = 'textPrimary',
  align = 'left',
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale[variant]}
      style={[
        typography[variant],
        { color: color[colorName], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
