import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';

const separatorWidth = 10;

/** Puts a dot between `children`. Where they wrap, no dot is left at the end or start of a line. */
export function SeparatedRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <SeparatedItem>{child}</SeparatedItem>)}
      </View>
    </View>
  );
}

function SeparatedItem({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      <Text aria-hidden variant="caption" color="textSecondary" align="center" style={styles.separator}>
        ·
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // Moves the first separator of each line outside `clip`.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -separatorWidth },
  item: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: separatorWidth },
  content: { flexShrink: 1 },
});
