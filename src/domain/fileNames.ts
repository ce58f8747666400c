// 56 code points of at most 4 bytes, plus the extension, fit the 255-byte limit of common file systems.
const MAX_STEM_LENGTH = 56;
const RESERVED_CHARACTERS = /[\x00-\x1f\x7f/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns the extension with its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z0-9]{1,10}$/i.exec(fileName)?.[0] ?? '';
}

/** Converts user-supplied `fileName` to one path segment that is valid on iOS, Android, Windows and in a file URI. */
export function sanitizeFileName(fileName: string): string {
  const extension = getFileExtension(fileName);
  const characters = [...fileName.slice(0, fileName.length - extension.length).replace(RESERVED_CHARACTERS, '_')];
  const stem = characters
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return `${WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}` : stem || 'file'}${extension}`;
}
