import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, PickedFile, PickResult } from '../FilePicker';

const UNKNOWN_MIME = 'application/octet-stream';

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
    fileName: fileName ?? null,
    mime: mimeType || 'image/jpeg',
    byteCount: fileSize ?? null,
  }));
}

async function pickFromLibrary(maxFileCount: number): Promise<PickResult> {
  // The system photo picker needs no permission, so none is requested. An explicit denial is still respected.
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  if (status === ImagePicker.PermissionStatus.DENIED) return { status: 'denied' };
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
  return { status: 'picked', files: convertImageResult(await ImagePicker.launchCameraAsync(ORIGINAL_IMAGE_OPTIONS)) };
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
