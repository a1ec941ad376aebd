import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers speak `message` each time it changes. Unlike `aria-live`, this also works on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
