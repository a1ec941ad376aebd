import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../session/session-context.tsx';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { draftSteps, type Draft } from '../drafts/draft-store.ts';
import type { UploadStatus } from '../drafts/draft-uploader.ts';
import { useDraftCoverUri, useUploadStatus } from '../drafts/use-drafts.ts';
import { StatusRow, type RowStatus } from './status-row.tsx';

function describeDraft(draft: Draft, uploadStatus: UploadStatus | undefined): RowStatus {
  if (uploadStatus?.phase === 'sending')
    return { text: 'Uploading', progress: { fraction: uploadStatus.fraction } };
  if (uploadStatus?.phase === 'failed') return { text: 'Upload failed', icon: CircleAlert, isError: true };
  return { text: `Draft · step ${draftSteps.indexOf(draft.step) + 1} of ${draftSteps.length}`, icon: Pencil };
}

export function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const router = useRouter();
  const { draftStore } = useUserServices();
  const coverUri = useDraftCoverUri(draft);
  const status = describeDraft(draft, useUploadStatus(draft.audio));
  const [openSheet, setOpenSheet] = useState<'actions' | 'delete' | null>(null);
  const title = draft.title.trim() || draft.audio.fileName;

  /** The Upload screen also resumes the draft's uploads. */
  function openDraft(): void {
    router.navigate({ pathname: '/upload', params: { draftId: draft.id } });
  }

  return (
    <>
      <StatusRow
        title={title}
        coverUrl={coverUri}
        status={status}
        onPress={() => setOpenSheet('actions')}
        button={
          status.isError ? (
            <Button label="Retry" variant="inverse" icon={RotateCw} onPress={openDraft} />
          ) : (
            <Button label="Continue" variant="secondary" onPress={openDraft} />
          )
        }
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        title={title}
        actions={[
          { label: 'Edit draft', icon: Pencil, onPress: openDraft },
          { label: 'Delete draft', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
        ]}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        title="Delete this draft?"
        message="Your original audio file and photo stay on your phone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void draftStore.deleteDraft(draft.id)}
      />
    </>
  );
}
