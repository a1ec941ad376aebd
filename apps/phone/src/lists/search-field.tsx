import { limits } from '@music-discovery/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../api/use-debounced-value.ts';
import { IconButton } from '../ui/icon-button.tsx';
import { TextField } from '../ui/text-field.tsx';
import { spacing } from '../ui/tokens.ts';

interface SearchInput {
  value: string;
  onChangeText: (text: string) => void;
}

/** The state of a `SearchField`. `query` follows the text once the user stops typing, and can be empty. */
export function useSearchQuery(): { query: string; input: SearchInput } {
  const [text, setText] = useState('');
  // A lone "@" is an incomplete handle, and is treated as an empty query.
  const query = useDebouncedValue(text.trim() === '@' ? '' : text.trim());
  return { query, input: { value: text, onChangeText: setText } };
}

export function SearchField({ label, value, onChangeText }: SearchInput & { label: string }): ReactNode {
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        placeholder={label}
        isLabelHidden
        shape="pill"
        icon={Search}
        value={value}
        onChangeText={onChangeText}
        maxLength={limits.maxSearchQueryLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          value !== '' && (
            <IconButton
              icon={X}
              variant="plain"
              accessibilityLabel="Clear search"
              onPress={() => onChangeText('')}
              style={styles.clearButton}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
