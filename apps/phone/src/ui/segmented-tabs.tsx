import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from './pressable.tsx';
import { TabList } from './tab-list.tsx';
import { Text } from './text.tsx';
import { color, size, spacing } from './tokens.ts';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onValueChange,
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <TabList style={styles.tabList}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={isSelected}
            onPress={() => onValueChange(tab.value)}
            style={styles.tab}
          >
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {tab.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Pressable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  tabList: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: color.divider,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.touchTarget },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: color.accent,
  },
});
