import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonGroup } from './skeleton-group.tsx';
import { Skeleton } from './skeleton.tsx';
import { radius, size, spacing } from './tokens.ts';

interface RowPlaceholdersProps {
  /** 'cover' for rows of tracks, and 'avatar' for rows of users or conversations. */
  thumbnail?: 'cover' | 'avatar';
  rowCount?: number;
}

export function RowPlaceholders({ thumbnail = 'cover', rowCount = 6 }: RowPlaceholdersProps): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton
            width={size.thumbnail}
            height={size.thumbnail}
            borderRadius={thumbnail === 'avatar' ? radius.full : radius.thumbnail}
          />
          <View style={styles.lines}>
            <Skeleton width={rowIndex % 2 === 0 ? '62%' : '48%'} height={14} />
            <Skeleton width="34%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: size.row,
    paddingHorizontal: spacing.gutter,
  },
  lines: { flex: 1, gap: spacing.sm },
});
