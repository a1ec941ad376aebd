import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has no trait for the roles `tab` and `tablist`. VoiceOver reads the children of a `tabbar` as tabs.
const roleProps: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The parent of controls that have the role `tab`. */
export function TabList(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View {...roleProps} collapsable={false} {...props} />;
}
