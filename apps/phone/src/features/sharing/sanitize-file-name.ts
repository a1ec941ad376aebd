/** At 4 bytes per code point, this leaves room for an extension within a file system's 255 bytes. */
const maxBaseNameLength = 60;

/** The characters that file systems reserve, and `[`, `]`, `^` and `#`, which Android parses as URI syntax. */
const unsafeCharacterPattern = /[\\/:*?"<>|[\]^#\p{Cc}]|^\./gu;

/** Converts a name that contains a user's text to one that is valid on every platform. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName.slice(0, fileName.length - extension.length).replace(unsafeCharacterPattern, '_');
  return [...baseName].slice(0, maxBaseNameLength).join('') + extension;
}
