import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color } from './tokens.ts';

interface ScreenProps {
  /** Drawn behind the content and the status bar. Usually a `CoverBackdrop`. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The root of a screen. It keeps `children` in the safe area; inside the tabs, `TabBar` has the bottom inset. */
export function Screen({ backdrop, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={styles.screen}>
      {backdrop}
      <View
        style={[styles.content, { marginTop: insets.top, marginBottom: isAboveTabBar ? 0 : insets.bottom }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.background },
  content: { flex: 1 },
});
