import { Platform } from 'react-native';

import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, PickedFile, PickResult } from '../FilePicker';

const UNKNOWN_MIME = 'application/octet-stream';

// On Android, a camera photo is named after the library's temporary file.
const GENERATED_FILE_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpe?g$/;

// Any other quality, editing or representation mode makes the library re-encode the image.
const ORIGINAL_IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function convertImageResult({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    fileName: fileName && !GENERATED_FILE_NAME.test(fileName) ? fileName : null,
    mime: mimeType || 'image/jpeg',
    byteCount: fileSize ?? null,
  }));
}

/**
 * The system photo picker needs no permission, so none is requested, but a denial in iOS Settings is respected.
 * On Android the status describes the storage permissions, which the picker does not use.
 */
async function isLibraryDenied(): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  return (await ImagePicker.getMediaLibraryPermissionsAsync()).status === ImagePicker.PermissionStatus.DENIED;
}

async function pickFromLibrary(maxFileCount: number): Promise<PickResult> {
  if (await isLibraryDenied()) return { status: 'denied' };
  const result = await ImagePicker.launchImageLibraryAsync({
    ...ORIGINAL_IMAGE_OPTIONS,
    allowsMultipleSelection: maxFileCount > 1,
    selectionLimit: maxFileCount,
  });
  return { status: 'picked', files: convertImageResult(result) };
}

async function pickFromCamera(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return { status: 'picked', files: convertImageResult(await ImagePicker.launchCameraAsync(ORIGINAL_IMAGE_OPTIONS)) };
  } catch (error) {
    // Before Android 10, launchCameraAsync itself requests WRITE_EXTERNAL_STORAGE.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
}

async function pickDocuments(maxFileCount: number): Promise<PickResult> {
  // copyToCacheDirectory would copy the whole file before its size can be checked.
  const { assets } = await getDocumentAsync({ multiple: maxFileCount > 1, copyToCacheDirectory: false, base64: false });
  const files = (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    fileName: name,
    mime: mimeType || UNKNOWN_MIME,
    byteCount: size ?? null,
  }));
  return { status: 'picked', files };
}

const PICKERS_BY_SOURCE = { library: pickFromLibrary, camera: pickFromCamera, files: pickDocuments };

export const expoFilePicker: FilePicker = {
  pickFiles: (source, maxFileCount) => PICKERS_BY_SOURCE[source](maxFileCount),
  async getPendingFiles() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertImageResult(result) : [];
  },
};
