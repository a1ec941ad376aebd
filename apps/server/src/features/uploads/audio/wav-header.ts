const riffHeaderBytes = 12;
const chunkHeaderBytes = 8;
/** The byte rate in a `fmt ` chunk and the data size in a `ds64` chunk are both at this offset. */
const fieldOffset = chunkHeaderBytes + 8;
/** A recorder that cannot seek back writes 0, or a size near 2^31 or 2^32, for an unknown length. */
const minPlaceholderBytes = 0x7ff0_0000;

/**
 * The duration that the header of a WAV or RF64 file declares, or null if it declares none.
 * ffprobe cannot report it, because it replaces a size that exceeds the file's.
 */
export function readDeclaredWavDurationMs(file: Buffer): number | null {
  let bytesPerSecond = 0;
  let rf64DataBytes: number | undefined;
  let offset = riffHeaderBytes;
  while (offset + fieldOffset + 8 <= file.length) {
    const chunkId = file.toString('latin1', offset, offset + 4);
    const chunkBytes = file.readUInt32LE(offset + 4);
    if (chunkId === 'fmt ') bytesPerSecond = file.readUInt32LE(offset + fieldOffset);
    if (chunkId === 'ds64') rf64DataBytes = Number(file.readBigUInt64LE(offset + fieldOffset));
    if (chunkId === 'data') {
      const dataBytes = rf64DataBytes ?? chunkBytes;
      const isDeclared = bytesPerSecond > 0 && dataBytes > 0 && dataBytes < minPlaceholderBytes;
      return isDeclared ? (1000 * dataBytes) / bytesPerSecond : null;
    }
    // Chunks are padded to an even size.
    offset += chunkHeaderBytes + chunkBytes + (chunkBytes % 2);
  }
  return null;
}
