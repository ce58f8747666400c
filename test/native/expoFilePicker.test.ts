import { Platform } from 'react-native';

import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { expoFilePicker } from '../../src/platform/expo/expoFilePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const ASSET = { uri: 'file:///cache/a.heic', fileName: 'IMG_1.heic', mimeType: 'image/heic', fileSize: 12 };
const PICKED_FILE = { uri: ASSET.uri, fileName: 'IMG_1.heic', mime: 'image/heic', byteCount: 12 };
const ORIGINAL_BYTES_OPTIONS = { quality: 1, allowsEditing: false, preferredAssetRepresentationMode: 'current' };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test('the library opens without a permission request and returns original bytes', async () => {
  expect(await expoFilePicker.pickFiles('library', 5)).toEqual({ status: 'picked', files: [PICKED_FILE] });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ ...ORIGINAL_BYTES_OPTIONS, allowsMultipleSelection: true, selectionLimit: 5 }),
  );
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied media library status blocks the picker on iOS only', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect((await expoFilePicker.pickFiles('library', 1)).status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
});

test('canceling returns no files', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  for (const source of ['library', 'files'])
    expect(await expoFilePicker.pickFiles(source, 1)).toEqual({ status: 'picked', files: [] });
});

test('a denied camera permission does not launch the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoFilePicker.pickFiles('camera', 1)).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('ERR_USER_REJECTED_PERMISSIONS maps to denied, and any other camera error is rethrown', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await expoFilePicker.pickFiles('camera', 1)).toEqual({ status: 'denied' });
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('No camera activity'));
  await expect(expoFilePicker.pickFiles('camera', 1)).rejects.toThrow('No camera activity');
});

test('a camera photo named after its temporary file has a null fileName', async () => {
  const assets = [{ uri: ASSET.uri, fileName: '9412c5cd-0adb-4b06-b951-743d7b830dda.jpg' }];
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect((await expoFilePicker.pickFiles('camera', 1)).files).toEqual([
    { uri: ASSET.uri, fileName: null, mime: 'image/jpeg', byteCount: null },
  ]);
});

test('documents are not copied to the cache, and may lack a type and a size', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://a/document/1', name: 'order' }] });
  expect((await expoFilePicker.pickFiles('files', 1)).files).toEqual([
    { uri: 'content://a/document/1', fileName: 'order', mime: 'application/octet-stream', byteCount: null },
  ]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: false, copyToCacheDirectory: false, base64: false });
});

test.each([
  { pendingResult: { canceled: false, assets: [ASSET] }, expectedFiles: [PICKED_FILE] },
  { pendingResult: { code: 'ERR_FAILED_TO_PICK_MEDIA' }, expectedFiles: [] },
  { pendingResult: null, expectedFiles: [] },
])('getPendingFiles converts $pendingResult', async ({ pendingResult, expectedFiles }) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await expoFilePicker.getPendingFiles()).toEqual(expectedFiles);
});
