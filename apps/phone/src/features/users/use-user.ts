import { endpoints, type ApiClient, type UserSummary } from '@music-discovery/contract';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys.ts';
import { useUserServices } from '../../session/session-context.tsx';

/** Reads a user that a list or a track has cached, and requests the user only if it is missing. */
export function createUserQueryOptions(api: ApiClient, userId: string): UseQueryOptions<UserSummary> {
  return {
    queryKey: queryKeys.user(userId),
    queryFn: () => api.callEndpoint(endpoints.getProfile, { params: { userId } }),
    enabled: (query) => query.state.data === undefined,
  };
}

export function useUser(userId: string): UserSummary | undefined {
  const { api } = useUserServices();
  return useQuery(createUserQueryOptions(api, userId)).data;
}
