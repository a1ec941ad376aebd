import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { MediaPicker } from '../features/files/media-picker.ts';

/** Larger than any image that the server produces, and small enough to upload quickly. */
const maxImageSizePx = 2048;

/** The error codes of the Android and iOS modules for a file whose provider denies access. */
const fileAccessErrorCodes: unknown[] = ['ERR_FAILED_TO_READ_DOCUMENT', 'ERR_INVALID_FILE'];

/**
 * Android would copy a file of any size on the main thread, and in Expo Go to a directory that
 * expo-file-system may not read. Its `content:` URI is readable without a copy.
 */
const copyToCacheDirectory = Platform.OS === 'ios';

/** iOS ignores `aspect` and can return HEIC, which the server cannot decode. */
async function convertToSquareJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const sizePx = Math.min(width, height);
  const image = await context
    .crop({
      originX: Math.floor((width - sizePx) / 2),
      originY: Math.floor((height - sizePx) / 2),
      width: sizePx,
      height: sizePx,
    })
    .resize({ width: Math.min(sizePx, maxImageSizePx) })
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
}

// The system pickers need no permission prompt, so a denial shows only as a failure to read the choice.
export const deviceMediaPicker: MediaPicker = {
  async pickAudio() {
    try {
      const [asset] = (await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory })).assets ?? [];
      if (!asset) return { status: 'cancelled' };
      return {
        status: 'picked',
        file: { uri: asset.uri, fileName: asset.name, sizeBytes: new File(asset.uri).size },
      };
    } catch (error) {
      if (fileAccessErrorCodes.includes((error as { code?: string }).code)) return { status: 'denied' };
      throw error;
    }
  },

  async pickImage() {
    try {
      const [asset] =
        (await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }))
          .assets ?? [];
      if (!asset) return { status: 'cancelled' };
      const { uri, width } = await convertToSquareJpeg(asset.uri);
      return {
        status: 'picked',
        file: { uri, fileName: 'image.jpg', sizeBytes: new File(uri).size, sizePx: width },
      };
    } catch (error) {
      const permission = await getMediaLibraryPermissionsAsync();
      if (permission.status === PermissionStatus.DENIED) return { status: 'denied' };
      throw error;
    }
  },
};
