import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from './screen.tsx';
import { color, spacing } from './tokens.ts';

/** Space below the caret for the rest of the field and its error message. */
const caretBottomOffset = 48;

interface FormScreenProps {
  header?: ReactNode;
  backdrop?: ReactNode;
  /** Pinned to the bottom of the screen, or to the top of the keyboard. Usually a large `Button`. */
  footer: ReactNode;
  children: ReactNode;
}

/** A screen whose fields scroll, and whose focused field and `footer` stay above the keyboard. */
export function FormScreen({ header, backdrop, footer, children }: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen backdrop={backdrop}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + caretBottomOffset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: color.background,
  },
});
