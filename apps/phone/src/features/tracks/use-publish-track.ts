import { endpoints } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import { describeError } from '../../api/describe-error.ts';
import { cacheTracks } from '../../api/entity-cache.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';

/** Marks a mutation that results in a `Track` whose processing has started. */
export const publishMutationKey = ['publishTrack'];

/** Publishes a track that the server holds as a draft, or retries one that failed. */
export function usePublishTrack(trackId: string): { publishTrack: () => void; isPublishing: boolean } {
  const { api, queryClient } = useUserServices();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationKey: publishMutationKey,
    mutationFn: () => api.callEndpoint(endpoints.publishTrack, { params: { trackId } }),
    onSuccess: (track) => cacheTracks(queryClient, [track]),
    onError: (error) => showToast({ message: `Your track wasn't published. ${describeError(error)}` }),
  });
  return { publishTrack: () => mutate(), isPublishing: isPending };
}
