import { endpoints, type IdentityProviderName } from '@music-discovery/contract';
import { useEffect, useState } from 'react';
import { useIsOnlineInForeground } from '../../offline/use-is-online.ts';
import { useSession } from '../../session/session-context.tsx';

/** The server's configured providers. Empty until a request succeeds. */
export function useIdentityProviders(): IdentityProviderName[] {
  const { anonymousApi } = useSession();
  const canSendRequest = useIsOnlineInForeground();
  const [providers, setProviders] = useState<IdentityProviderName[]>([]);

  useEffect(() => {
    if (!canSendRequest) return;
    anonymousApi.callEndpoint(endpoints.listIdentityProviders, {}).then(
      (response) => setProviders(response.providers),
      (error: unknown) => console.info('Cannot list the identity providers', error),
    );
  }, [anonymousApi, canSendRequest]);

  return providers;
}
