import { Platform } from 'react-native';

import { Directory, type File, Paths } from 'expo-file-system';

// expo-sharing has no directory: it passes on the file that it is given.
const LIBRARY_CACHE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** NSTemporaryDirectory. The document picker copies into its `<bundle id>-Inbox`, and the photo picker beside that. */
function getIosTemporaryDirectory(): Directory | null {
  return Platform.OS === 'ios' ? new Directory(Paths.document.parentDirectory, 'tmp') : null;
}

// On iOS, /var is a symbolic link to /private/var, and URIs arrive in both forms.
function normalizeUri({ uri }: File | Directory): string {
  return uri.replace('file:///private/', 'file:///').replace(/\/$/, '');
}

/** Returns false for the user's originals and for files in the data directory. */
export function isLibraryCopy(file: File): boolean {
  return [Paths.cache, getIosTemporaryDirectory()].some(
    (directory) => directory && normalizeUri(file).startsWith(`${normalizeUri(directory)}/`),
  );
}

/** Returns every location that can hold a copy of the user's files. Some may not exist. */
export function listLibraryCopyLocations(): (File | Directory)[] {
  const temporaryDirectory = getIosTemporaryDirectory();
  const temporaryEntries = temporaryDirectory?.exists ? temporaryDirectory.list() : [];
  return [
    ...LIBRARY_CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name)),
    // A running web view needs its working directories.
    ...temporaryEntries.filter((entry) => !entry.name.includes('WebKit')),
  ];
}
