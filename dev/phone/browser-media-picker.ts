import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile, MediaPicker, PickResult } from '../../apps/phone/src/features/files/media-picker.ts';

async function pickFile(type: string): Promise<PickResult<LocalFile>> {
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', file: { uri: asset.uri, fileName: asset.name, sizeBytes: asset.size ?? 0 } };
}

/** Leaves cropping to the server. */
export const browserMediaPicker: MediaPicker = {
  pickAudio: () => pickFile('audio/*'),

  async pickImage() {
    const result = await pickFile('image/*');
    if (result.status !== 'picked') return result;
    const { width, height } = await createImageBitmap(await (await fetch(result.file.uri)).blob());
    return { status: 'picked', file: { ...result.file, sizePx: Math.min(width, height) } };
  },
};
