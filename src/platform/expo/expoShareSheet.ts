import { Platform } from 'react-native';

import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile, ShareSheet } from '../ShareSheet';
import { getDataFile } from './dataDirectory';

function shareFile({ path, mime }: SharedFile): Promise<void> {
  return shareAsync(getDataFile(path).uri, { mimeType: mime });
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
      await getDataFile(file.path).copy(await Directory.pickDirectoryAsync());
      return 'saved';
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return 'canceled';
      throw error;
    }
  },
};
