import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius, size, spacing } from '../../ui/tokens.ts';

export function ProfilePlaceholder(): ReactNode {
  return (
    <View style={styles.placeholder}>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <Skeleton width={84} height={84} borderRadius={radius.full} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={30} />
            <Skeleton width="50%" height={14} />
          </View>
        </View>
        <Skeleton width="86%" height={16} />
        <Skeleton height={size.touchTarget} borderRadius={radius.full} />
        <Skeleton height={176} />
      </View>
      <RowPlaceholders rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: 'hidden' },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  lines: { flex: 1, gap: spacing.md },
});
