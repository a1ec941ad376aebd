import { limits } from '@music-discovery/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/icon-button.tsx';
import { TextField } from '../ui/text-field.tsx';
import { spacing } from '../ui/tokens.ts';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <TextField
        label="Search people and songs"
        placeholder="Search people and songs"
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
