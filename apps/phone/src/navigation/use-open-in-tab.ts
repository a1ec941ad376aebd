import { useRouter, type Href } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';

/**
 * Returns a function that opens a screen of the tab stacks, such as a profile, from anywhere.
 * From a screen that covers the tabs, a plain `router.navigate` would create a second set of tabs.
 */
export function useOpenInTab(): (href: Href) => void {
  const router = useRouter();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;

  return (href) => {
    if (!isInsideTabs) router.dismissAll();
    router.navigate(href);
  };
}
