import { Platform } from 'react-native';

import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoShareSheet } from '../../src/platform/expo/expoShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: Object.assign(
    jest.fn(() => ({ uri: 'file:///data' })),
    { pickDirectoryAsync: jest.fn() },
  ),
  Paths: {},
}));

const REPORT_FILE = { path: 'temporary/Report.pdf', mime: 'application/pdf' };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

let sourceFile;
let pickedDirectory;

beforeEach(() => {
  jest.clearAllMocks();
  pickedDirectory = { fileNames: [] };
  sourceFile = {
    uri: 'file:///data/temporary/Report.pdf',
    name: 'Report.pdf',
    rename: (name) => (sourceFile.name = name),
    copy: jest.fn(async ({ fileNames }) => {
      if (fileNames.includes(sourceFile.name)) throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
      fileNames.push(sourceFile.name);
    }),
  };
  File.mockImplementation(() => sourceFile);
  Directory.pickDirectoryAsync.mockResolvedValue(pickedDirectory);
});

test('shareFile passes the file URI and the MIME type', async () => {
  await expoShareSheet.shareFile(REPORT_FILE);
  expect(File).toHaveBeenCalledWith(sourceFile.uri);
  expect(shareAsync).toHaveBeenCalledWith(sourceFile.uri, { mimeType: 'application/pdf' });
});

if (Platform.OS === 'ios') {
  test('saveFile opens the share sheet, whose outcome is unknown', async () => {
    expect(await expoShareSheet.saveFile(REPORT_FILE)).toBe('unknown');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
} else {
  test('saveFile numbers each further copy instead of replacing a file', async () => {
    for (let index = 0; index < 3; index += 1) expect(await expoShareSheet.saveFile(REPORT_FILE)).toBe('saved');
    expect(pickedDirectory.fileNames).toEqual(['Report.pdf', 'Report (2).pdf', 'Report (3).pdf']);
    expect(sourceFile.name).toBe('Report.pdf');
  });

  test('saveFile reports a canceled directory picker', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));
    expect(await expoShareSheet.saveFile(REPORT_FILE)).toBe('canceled');
  });

  test('saveFile explains a failed copy, and the source keeps its name', async () => {
    sourceFile.copy
      .mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'))
      .mockRejectedValueOnce(createCodedError('ERR_UNABLE_TO_COPY'));
    await expect(expoShareSheet.saveFile(REPORT_FILE)).rejects.toMatchObject({
      userMessage: expect.stringMatching(/couldn’t be saved there/),
    });
    expect(sourceFile.name).toBe('Report.pdf');
  });
}
