import {
  endpoints,
  type ConnectionRequestDirection,
  type ConnectionRequestResult,
  type PendingConnectionRequest,
} from '@music-discovery/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { cacheTracks, cacheUsers } from '../../api/entity-cache.ts';
import { useUserList } from '../../lists/entity-lists.ts';
import { usePagedList, type PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { chatKeys } from '../chat/chat-keys.ts';
import { useChatMutation } from '../chat/use-chat-mutation.ts';

export function useConnections(): PagedList<string> {
  const { api } = useUserServices();
  return useUserList(chatKeys.connections, (cursor) =>
    api.callEndpoint(endpoints.listConnections, { query: { cursor } }),
  );
}

export function useConnectionRequests(
  direction: ConnectionRequestDirection,
): PagedList<PendingConnectionRequest> {
  const { api, queryClient } = useUserServices();
  return usePagedList(chatKeys.requests(direction), async (cursor) => {
    const requestTimeMs = Date.now();
    const page = await api.callEndpoint(endpoints.listConnectionRequests, { query: { direction, cursor } });
    const users = page.items.map((request) => request.user);
    const tracks = page.items.flatMap((request) => request.track ?? []);
    cacheUsers(queryClient, users, requestTimeMs);
    cacheTracks(queryClient, tracks, requestTimeMs);
    return page;
  });
}

const resolutionEndpoints = {
  accept: endpoints.acceptConnectionRequest,
  decline: endpoints.declineConnectionRequest,
  cancel: endpoints.cancelConnectionRequest,
};

type Resolution = keyof typeof resolutionEndpoints;

export function useRequestResolution(
  requestId: string,
  displayName: string,
): UseMutationResult<ConnectionRequestResult, Error, Resolution> {
  const router = useRouter();
  const showToast = useShowToast();

  return useChatMutation(
    (api, resolution: Resolution) =>
      api.callEndpoint(resolutionEndpoints[resolution], { params: { requestId } }),
    {
      failureMessage: "That didn't go through.",
      onSuccess: ({ conversationId }) => {
        if (conversationId === null) return;
        showToast({
          message: `You're connected with ${displayName}.`,
          action: { label: 'Open chat', onPress: () => router.navigate(`/conversations/${conversationId}`) },
        });
      },
    },
  );
}
