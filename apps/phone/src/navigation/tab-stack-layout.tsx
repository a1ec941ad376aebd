import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Each tab has its own history, under a tab bar that stays visible. */
export function TabStackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
