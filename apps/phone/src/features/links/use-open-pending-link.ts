import { endpoints } from '@music-discovery/contract';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { NetworkError } from '../../api/api-client.ts';
import { describeError } from '../../api/describe-error.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { usePendingLink, type SharedLink } from './pending-link.tsx';

/** Opens the pending link's track or profile, once the signed-in screens are focused. */
export function useOpenPendingLink(): void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { api } = useUserServices();
  const { link, setLink } = usePendingLink();

  async function openProfile(handle: string): Promise<void> {
    try {
      const profile = await api.callEndpoint(endpoints.getProfileByHandle, { params: { handle } });
      // A profile opens inside the tabs, which other screens can cover.
      if (router.canDismiss()) router.dismissAll();
      router.push(`/users/${profile.id}`);
    } catch (error) {
      const retryAction = { label: 'Try again', onPress: () => setLink({ handle }) };
      showToast({
        message: `Can't open this profile. ${describeError(error)}`,
        action: error instanceof NetworkError ? retryAction : undefined,
      });
    }
  }

  const openLink = useEffectEvent((sharedLink: SharedLink) => {
    setLink(null);
    if ('trackId' in sharedLink) router.push({ pathname: '/tracks/[trackId]', params: sharedLink });
    else void openProfile(sharedLink.handle);
  });

  useEffect(() => {
    if (link && isFocused) openLink(link);
  }, [link, isFocused]);
}
