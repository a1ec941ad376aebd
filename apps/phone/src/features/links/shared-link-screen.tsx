import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { usePendingLink } from './pending-link.tsx';

/** The route of `/t/:trackId` and `/u/:handle`. It stores the link and returns to the screen that the session allows. */
export function SharedLinkScreen(): ReactNode {
  const router = useRouter();
  const { trackId, handle } = useLocalSearchParams<{ trackId?: string; handle?: string }>();
  const { setLink } = usePendingLink();

  useFocusEffect(
    useCallback(() => {
      if (trackId) setLink({ trackId });
      else if (handle) setLink({ handle });

      if (router.canGoBack()) router.back();
      else router.replace('/');
    }, [handle, router, setLink, trackId]),
  );

  return null;
}
