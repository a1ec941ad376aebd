import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Each tab has its own history, under a tab bar that stays visible. */
export function TabStackLayout(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
