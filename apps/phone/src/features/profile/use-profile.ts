import { endpoints, type Profile } from '@music-discovery/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cacheUsers } from '../../api/entity-cache.ts';
import { queryKeys } from '../../api/query-keys.ts';
import { useRefetchOnReturn } from '../../api/use-refetch-on-return.ts';
import { useUserServices } from '../../session/session-context.tsx';

export function useProfile(userId: string): UseQueryResult<Profile> {
  const { api, queryClient } = useUserServices();
  const query = useQuery({
    queryKey: queryKeys.profile(userId),
    queryFn: async () => {
      const requestTimeMs = Date.now();
      const profile = await api.callEndpoint(endpoints.getProfile, { params: { userId } });
      cacheUsers(queryClient, [profile], requestTimeMs);
      return profile;
    },
  });
  useRefetchOnReturn(query.refetch);
  return query;
}
