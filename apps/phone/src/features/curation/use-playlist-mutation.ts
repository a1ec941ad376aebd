import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useErrorToast } from '../../api/use-error-toast.ts';

/** The prefix of every query of the playlist editor. */
export const playlistsQueryKey = ['curatedPlaylists'] as const;

/** An edit to a featured playlist. It stays pending until the editor's queries show its result. */
export function usePlaylistMutation<Input = void, Result = void>(
  sendEdit: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: sendEdit,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: playlistsQueryKey }),
    onError: showErrorToast,
  });
}
