import type { LucideIcon } from 'lucide-react-native';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FieldLabel } from './field-label.tsx';
import { InlineError } from './inline-error.tsx';
import { Text } from './text.tsx';
import { color, maxFontScale, radius, size, spacing, typography } from './tokens.ts';

export const textInputAppearance = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: maxFontScale.body,
  placeholderTextColor: color.textSecondary,
  cursorColor: color.accent,
  selectionHandleColor: color.accent,
  // iOS derives a translucent highlight from this colour. Android draws it unchanged behind the text.
  selectionColor: Platform.OS === 'android' ? color.outline : color.accent,
} satisfies TextInputProps;

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  /** Gives `label` to screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  shape?: 'rectangle' | 'pill';
  icon?: LucideIcon;
  /** Fixed text before the value, such as "@". */
  prefix?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  shape = 'rectangle',
  icon: Icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel label={label} hint={hint} />}
      <View style={[styles.box, styles[shape]]}>
        {/* The border is a separate layer, so that its width can change without moving the text. */}
        <View
          style={[
            styles.border,
            styles[shape],
            isFocused && styles.focusedBorder,
            errorMessage !== undefined && styles.invalidBorder,
          ]}
        />
        {Icon && (
          <View style={styles.icon}>
            <Icon size={20} color={color.textSecondary} />
          </View>
        )}
        {prefix !== undefined && (
          <Text aria-hidden color="textSecondary">
            {prefix}
          </Text>
        )}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={errorMessage ?? hint}
          {...textInputAppearance}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: color.surface,
  },
  rectangle: { borderRadius: radius.field },
  pill: { borderRadius: size.buttonLarge / 2 },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: color.outline,
  },
  focusedBorder: { borderWidth: 2, borderColor: color.accent },
  invalidBorder: { borderColor: color.danger },
  icon: { marginRight: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.buttonLarge,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: color.textPrimary,
    // No `lineHeight`: it moves the text of a single-line input off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 96, maxHeight: 176, paddingVertical: 14, textAlignVertical: 'top' },
});
