import { Directory, File, Paths } from 'expo-file-system';

/** Holds the database and every app file. Resolved on each call because the iOS container path is not stable. */
export function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'evenkeel');
}

export function getDataFile(path: string): File {
  // The library leaves `[`, `]` and `^` unescaped in the segments that it joins, and java.net.URI rejects them.
  return new File(`${getDataDirectory().uri}/${path.split('/').map(encodeURIComponent).join('/')}`);
}
