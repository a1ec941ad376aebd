import { endpoints, type IdentityProviderName } from '@music-discovery/contract';
import { useEffect, useState } from 'react';
import { useIsOnlineInForeground } from '../../offline/use-is-online.ts';
import { useSession } from '../../session/session-context.tsx';

/** The providers that the server offers. Without an answer there are none, and email sign-in reports the failure. */
export function useIdentityProviders(): IdentityProviderName[] {
  const { anonymousApi } = useSession();
  const canRequest = useIsOnlineInForeground();
  const [providers, setProviders] = useState<IdentityProviderName[]>([]);

  useEffect(() => {
    if (!canRequest) return;
    anonymousApi.callEndpoint(endpoints.listIdentityProviders, {}).then(
      (response) => setProviders(response.providers),
      (error: unknown) => console.info('Cannot list the identity providers', error),
    );
  }, [anonymousApi, canRequest]);

  return providers;
}
