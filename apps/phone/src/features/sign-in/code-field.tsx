import { limits, normalizeEmailCode } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { InlineError } from '../../ui/inline-error.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';

// The plain number pad of iOS types the digits of the user's script, such as Arabic-Indic ones.
const keyboardType = Platform.OS === 'ios' ? 'ascii-capable-number-pad' : 'number-pad';

/** `text` can be a pasted line of the email. */
function extractCode(text: string): string {
  return normalizeEmailCode(text).replace(/\D/g, '').slice(0, limits.emailCodeLength);
}

interface CodeFieldProps {
  code: string;
  onCodeChange: (code: string) => void;
  errorMessage: string | undefined;
}

/** One cell for each digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeField({ code, onCodeChange, errorMessage }: CodeFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.cells}>
        {Array.from({ length: limits.emailCodeLength }, (_, digitIndex) => (
          <View
            key={digitIndex}
            aria-hidden
            style={[
              styles.cell,
              digitIndex === code.length && styles.activeCell,
              errorMessage !== undefined && styles.invalidCell,
            ]}
          >
            <Text variant="title">{code[digitIndex]}</Text>
          </View>
        ))}
        <TextInput
          accessibilityLabel="Code"
          autoFocus
          autoComplete="one-time-code"
          keyboardType={keyboardType}
          keyboardAppearance="dark"
          value={code}
          onChangeText={(text) => onCodeChange(extractCode(text))}
          style={styles.input}
        />
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 64,
    padding: 1,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.field,
    backgroundColor: color.surface,
  },
  activeCell: { padding: 0, borderWidth: 2, borderColor: color.accent },
  invalidCell: { borderColor: color.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less, and Paste needs a touch.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: color.surface },
});
