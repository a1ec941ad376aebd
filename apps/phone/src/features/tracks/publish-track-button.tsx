import { endpoints, type Track } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { cacheTracks } from '../../api/entity-cache.ts';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { publishMutationKey } from './use-refetch-after-publishing.ts';

/** Publishes a track whose `state` is 'draft' or 'failed'. Renders nothing for the other states. */
export function PublishTrackButton({ track }: { track: Pick<Track, 'id' | 'state'> }): ReactNode {
  const { api, queryClient } = useUserServices();
  const showErrorToast = useErrorToast("Your track wasn't published.");
  const { mutate: publishTrack, isPending } = useMutation({
    mutationKey: publishMutationKey,
    mutationFn: () => api.callEndpoint(endpoints.publishTrack, { params: { trackId: track.id } }),
    onSuccess: (updatedTrack) => cacheTracks(queryClient, [updatedTrack]),
    onError: showErrorToast,
  });
  const isRetry = track.state === 'failed';
  if (!isRetry && track.state !== 'draft') return null;

  return (
    <Button
      label={isRetry ? 'Retry' : 'Publish'}
      variant="inverse"
      icon={isRetry ? RotateCw : undefined}
      isLoading={isPending}
      onPress={() => publishTrack()}
    />
  );
}
