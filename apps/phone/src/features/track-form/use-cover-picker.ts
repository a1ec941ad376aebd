import { limits } from '@music-discovery/contract';
import { useDependencies } from '../../dependencies.ts';
import type { SquareImage } from '../files/media-picker.ts';
import { UploadRejectedError } from '../files/upload-errors.ts';
import { useFilePicker, type FilePicker, type PickHandler } from '../files/use-file-picker.ts';

export function useCoverPicker(onPick: PickHandler): FilePicker {
  const { mediaPicker } = useDependencies();

  async function handlePick(image: SquareImage): Promise<void> {
    if (image.sizePx < limits.minCoverSizePx) throw new UploadRejectedError('image_too_small');
    await onPick(image);
  }

  return useFilePicker({
    pickFile: mediaPicker.pickImage,
    onPick: handlePick,
    deniedTitle: 'Allow access to your photos',
    deniedMessage: 'The app needs to read the photo you pick as your cover. You can allow that in Settings.',
  });
}
