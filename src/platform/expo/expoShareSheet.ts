import { Platform } from 'react-native';

import { Directory, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { UserError } from '../../domain/errors';
import type { SharedFile, ShareSheet } from '../ShareSheet';
import { getDataFile } from './dataDirectory';

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: string }).code === code;
}

function shareFile({ path, mime }: SharedFile): Promise<void> {
  return shareAsync(getDataFile(path).uri, { mimeType: mime });
}

/**
 * Never replaces a file in `directory`. A copy into a Storage Access Framework directory takes the name of its
 * source, so `source` is renamed to "name (2)", "name (3)" and so on until the name is free, and then renamed back.
 */
async function copyUnderFreeName(source: File, fileName: string, directory: Directory): Promise<void> {
  let copyNumber = 1;
  try {
    for (;;) {
      try {
        return await source.copy(directory);
      } catch (error) {
        if (!hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
      }
      source.rename(fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber + 1})$1`));
      copyNumber += 1;
    }
  } finally {
    if (copyNumber > 1) source.rename(fileName);
  }
}

export const expoShareSheet: ShareSheet = {
  shareFile,
  async saveFile(file) {
    // On iOS, "Save to Files" is an action of the share sheet.
    if (Platform.OS === 'ios') {
      await shareFile(file);
      return 'unknown';
    }
    try {
      const fileName = file.path.slice(file.path.lastIndexOf('/') + 1);
      await copyUnderFreeName(getDataFile(file.path), fileName, await Directory.pickDirectoryAsync());
      return 'saved';
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return 'canceled';
      throw new UserError(`Copying a file of type ${file.mime} to the picked directory failed`, {
        userMessage: 'The file couldn’t be saved there. Check that there is free space, or choose another folder.',
        cause: error,
      });
    }
  },
};
