import { endpoints, type UserSummary } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys.ts';
import { useUserServices } from '../../session/session-context.tsx';

/** Reads a user that a list or a track has cached, and requests the user only if it is missing. */
export function useUser(userId: string): UserSummary | undefined {
  const { api } = useUserServices();
  return useQuery<UserSummary>({
    queryKey: queryKeys.user(userId),
    queryFn: () => api.callEndpoint(endpoints.getProfile, { params: { userId } }),
    enabled: (query) => query.state.data === undefined,
  }).data;
}
