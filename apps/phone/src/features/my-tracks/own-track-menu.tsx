import { endpoints } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { TrackMenuButton } from '../track-lists/track-menu-button.tsx';
import { DeleteTrackSheet } from '../tracks/delete-track-sheet.tsx';

export function OwnTrackMenu({ trackId }: { trackId: string }): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast("Your file wasn't downloaded.");
  const { sharing } = useDependencies();
  const { api } = useUserServices();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  // The system share sheet is where both platforms offer to save a file.
  const { mutate: downloadOriginal } = useMutation({
    mutationFn: async () => {
      showToast({ message: 'Downloading your original file…' });
      const { downloadUrl, fileName } = await api.callEndpoint(endpoints.getTrackOriginal, {
        params: { trackId },
      });
      await sharing.shareFile(await sharing.downloadFile({ url: downloadUrl, fileName }));
    },
    onError: showErrorToast,
  });

  return (
    <>
      <TrackMenuButton
        trackId={trackId}
        extraActions={[
          { label: 'Edit', icon: Pencil, onPress: () => router.navigate(`/tracks/${trackId}/edit`) },
          { label: 'Download original', icon: Download, onPress: () => downloadOriginal() },
          { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setIsDeleteSheetOpen(true) },
        ]}
      />
      <DeleteTrackSheet
        trackId={trackId}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </>
  );
}
