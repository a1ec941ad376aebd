import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Screen readers read its `Skeleton` children as one "Loading" element. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View accessible role="progressbar" accessibilityLabel="Loading" aria-busy {...props} />;
}
