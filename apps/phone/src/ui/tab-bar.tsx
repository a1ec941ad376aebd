import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from './count-badge.tsx';
import { Pressable } from './pressable.tsx';
import { TabList } from './tab-list.tsx';
import { Text } from './text.tsx';
import { color, radius, size } from './tokens.ts';

/** For the `tabBar` prop of `Tabs`. Reads each screen's `title`, `tabBarIcon` and numeric `tabBarBadge`. */
export function TabBar({ state, descriptors, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  return (
    <TabList style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const badgeCount = Number(options?.tabBarBadge ?? 0);
        const isFocused = routeIndex === state.index;
        const contentColor = isFocused ? 'accent' : 'textSecondary';

        function handlePress(): void {
          const event = emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigateToTab(route.key);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            accessibilityLabel={title}
            aria-valuetext={badgeCount > 0 ? `${badgeCount} new` : undefined}
            aria-selected={isFocused}
            onPress={handlePress}
            style={styles.tab}
          >
            {isFocused && <View style={styles.indicator} />}
            {options?.tabBarIcon?.({ focused: isFocused, color: color[contentColor], size: 24 })}
            <Text variant="micro" color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <CountBadge count={badgeCount} />
              </View>
            )}
          </Pressable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: color.divider,
    backgroundColor: color.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: size.tabBar, paddingTop: 7, paddingBottom: 5 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: color.accent,
  },
  badge: {
    position: 'absolute',
    top: 1,
    left: '52%',
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: color.background,
  },
});
