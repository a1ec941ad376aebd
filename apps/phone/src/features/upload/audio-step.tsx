import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { formatFileSize } from '../../ui/format.ts';
import { FilePickerButton } from '../files/file-picker-button.tsx';
import type { LocalFile } from '../files/media-picker.ts';
import { useFilePicker } from '../files/use-file-picker.ts';
import { checkAudioFile } from './check-audio-file.ts';
import { FileCard } from './file-card.tsx';
import { OwnershipNote } from './ownership-note.tsx';
import { StepScreen, type StepProps } from './step-screen.tsx';

interface AudioStepProps extends Partial<StepProps> {
  onDraftCreated?: (draftId: string) => void;
}

export function AudioStep({ draft, coverUri, onDraftCreated }: AudioStepProps): ReactNode {
  const { audioPlayer, mediaPicker } = useDependencies();
  const { draftStore } = useUserServices();

  async function saveAudioFile(file: LocalFile): Promise<void> {
    await checkAudioFile(audioPlayer, file);
    if (draft) {
      await draftStore.replaceFile(draft.id, 'audio', file);
      await draftStore.updateDraft(draft.id, { step: 'cover' });
    } else {
      const draftId = await draftStore.createDraft(file);
      onDraftCreated?.(draftId);
    }
  }

  const picker = useFilePicker({
    pickFile: mediaPicker.pickAudio,
    onPick: saveAudioFile,
    deniedTitle: 'Allow access to your files',
    deniedMessage:
      "The app wasn't allowed to read that file. Check its access in Settings, or save the file to your phone first.",
  });

  return (
    <StepScreen
      draft={draft}
      coverUri={coverUri}
      title="Pick your track"
      description="It uploads while you add the cover and title."
      footer={
        <>
          <FilePickerButton
            picker={picker}
            label={draft ? 'Choose another file' : 'Choose audio file'}
            variant={draft ? 'secondary' : 'primary'}
            size="large"
          />
          {draft && (
            <Button
              label="Next: add a cover"
              size="large"
              onPress={() => void draftStore.updateDraft(draft.id, { step: 'cover' })}
            />
          )}
        </>
      }
    >
      <FileCard
        picker={picker}
        icon={FileMusic}
        title={draft?.audio.fileName ?? 'MP3, M4A or WAV'}
        description={draft ? formatFileSize(draft.audio.sizeBytes) : '30 seconds to 15 minutes\nUp to 50 MB'}
      />
      <OwnershipNote />
    </StepScreen>
  );
}
