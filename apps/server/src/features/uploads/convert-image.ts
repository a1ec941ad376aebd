import { limits, type UploadKind } from '@music-discovery/contract';
import sharp, { type Metadata } from 'sharp';
import type { ImageVariant } from '../media/media-keys.ts';
import { InvalidFileError } from './invalid-file-error.ts';

/** A smaller image is enlarged, because link previews show one under 900 px as an icon. */
const sizesPx: Record<ImageVariant, number> = { full: 1080, thumbnail: 320 };
const jpegQuality = 85;
/** SVG is excluded, because a small file can take unbounded time to render. `heif` covers AVIF. */
const acceptedFormats = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

/** sharp works on buffers here, so any error other than out-of-memory means an invalid file. */
function throwDecodingError(error: Error): never {
  if (/memory/i.test(error.message)) throw error;
  throw new InvalidFileError('image_unreadable', error.message);
}

function requireAcceptedImage({ format, width, height }: Metadata, kind: UploadKind): void {
  if (!acceptedFormats.includes(format)) {
    throw new InvalidFileError('image_unreadable', `The format ${format} is not accepted`);
  }
  if (width * height > limits.maxImagePixelCount) {
    throw new InvalidFileError(
      'file_too_large',
      `${width}x${height} exceeds ${limits.maxImagePixelCount} px`,
    );
  }
  if (kind === 'cover' && Math.min(width, height) < limits.minCoverSizePx) {
    throw new InvalidFileError('image_too_small', `${width}x${height} is under ${limits.minCoverSizePx} px`);
  }
}

/** Returns the centred square of `original` as upright, opaque sRGB JPEGs without metadata. */
export async function convertImage(
  original: Buffer,
  kind: UploadKind,
): Promise<Record<ImageVariant, Buffer>> {
  if (original.length === 0) throw new InvalidFileError('image_unreadable', 'The file is empty');
  // By default sharp also fails on warnings, which many cameras' intact JPEGs raise.
  const image = sharp(original, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(throwDecodingError);
  requireAcceptedImage(metadata, kind);

  // sharp converts a 16-bit image with a profile to Display P3, and an 8-bit one to sRGB.
  if (metadata.space === 'rgb16') image.pipelineColourspace('srgb');
  const { data: pixels, info } = await image
    .resize(sizesPx.full, sizesPx.full)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingError);

  const encodeVariant = (variant: ImageVariant): Promise<Buffer> =>
    sharp(pixels, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(sizesPx[variant])
      .jpeg({ quality: jpegQuality })
      .toBuffer();
  return { full: await encodeVariant('full'), thumbnail: await encodeVariant('thumbnail') };
}
