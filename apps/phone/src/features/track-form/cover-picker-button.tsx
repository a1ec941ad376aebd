import { limits } from '@music-discovery/contract';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies.ts';
import { FilePickerButton, type PickerButtonProps } from '../files/file-picker-button.tsx';
import type { SquareImage } from '../files/media-picker.ts';
import { UploadRejectedError } from '../files/upload-errors.ts';

export function CoverPickerButton({ onPick, ...buttonProps }: PickerButtonProps): ReactNode {
  const { mediaPicker } = useDependencies();

  async function acceptImage(image: SquareImage): Promise<void> {
    if (image.sizePx < limits.minCoverSizePx) throw new UploadRejectedError('image_too_small');
    await onPick(image);
  }

  return (
    <FilePickerButton
      {...buttonProps}
      icon={ImageIcon}
      pickFile={mediaPicker.pickImage}
      onPick={acceptImage}
      deniedTitle="Allow access to your photos"
      deniedMessage="The app needs to read the photo you pick as your cover. You can allow that in Settings."
    />
  );
}
