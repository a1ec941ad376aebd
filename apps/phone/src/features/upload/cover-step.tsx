import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { CoverArt } from '../../ui/cover-art.tsx';
import { spacing } from '../../ui/tokens.ts';
import { FilePickerButton } from '../files/file-picker-button.tsx';
import type { LocalFile } from '../files/media-picker.ts';
import { useCoverPicker } from '../track-form/use-cover-picker.ts';
import { FileCard } from './file-card.tsx';
import { StepScreen, type StepProps } from './step-screen.tsx';

export function CoverStep({ draft, coverUri }: StepProps): ReactNode {
  const { draftStore } = useUserServices();
  const { width: windowWidth } = useWindowDimensions();

  function openDetailsStep(): void {
    void draftStore.updateDraft(draft.id, { step: 'details' });
  }

  async function saveCoverFile(file: LocalFile): Promise<void> {
    await draftStore.replaceFile(draft.id, 'cover', file);
    openDetailsStep();
  }

  const picker = useCoverPicker(saveCoverFile);

  return (
    <StepScreen
      draft={draft}
      coverUri={coverUri}
      title="Add a cover"
      description="It fills the screen while your Burst plays."
      footer={
        <>
          <FilePickerButton
            picker={picker}
            label={draft.cover ? 'Change cover' : 'Choose from photos'}
            variant={draft.cover ? 'secondary' : 'primary'}
            size="large"
            icon={ImageIcon}
          />
          {draft.cover && <Button label="Next: name your track" size="large" onPress={openDetailsStep} />}
        </>
      }
    >
      {draft.cover ? (
        <CoverArt url={coverUri} size={windowWidth - 2 * spacing.gutter} />
      ) : (
        <FileCard
          picker={picker}
          icon={ImageIcon}
          title="Any photo or artwork"
          description="Cropped to a square, at least 500 px"
        />
      )}
    </StepScreen>
  );
}
