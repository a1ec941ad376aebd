import { endpoints, type Settings } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useCurrentUser, useSession, useUserServices } from '../../session/session-context.tsx';

export interface EditableSettings {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

/** Shows a change at once, and reverts it if the server does not save it. */
export function useSettings(): EditableSettings {
  const session = useSession();
  const { api, playback, queryClient, viewerId } = useUserServices();
  const { settings } = useCurrentUser();
  const showErrorToast = useErrorToast();
  const { mutate, isPending, variables } = useMutation({
    // The mutations of one scope run in order, so the last change is saved last.
    scope: { id: 'settings' },
    mutationFn: (changes: Partial<Settings>) => api.callEndpoint(endpoints.updateSettings, { body: changes }),
    onSuccess: (user, changes) => {
      session.updateUser({ settings: user.settings });
      if (changes.isExplicitHidden)
        playback.removeTracks((track) => track.explicit && track.artist.id !== viewerId);
      if (changes.isExplicitHidden !== undefined) void queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });
  const pendingChanges = isPending ? variables : {};

  return {
    settings: { ...settings, ...pendingChanges },
    updateSettings: (changes) => mutate({ ...pendingChanges, ...changes }),
  };
}
