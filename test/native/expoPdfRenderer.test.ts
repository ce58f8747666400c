import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getPageLayout } from '../../src/domain/reports/pageLayout';
import { expoPdfRenderer } from '../../src/platform/expo/expoPdfRenderer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const LAYOUT = getPageLayout('GB');

function mockPrintedFile() {
  const file = { bytes: jest.fn().mockResolvedValue(Uint8Array.of(1, 2)), delete: jest.fn() };
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/a.pdf' });
  File.mockImplementation(() => file);
  return file;
}

test('renderPdf passes whole points, margins and textZoom but no format, and deletes the cached PDF', async () => {
  const file = mockPrintedFile();

  expect(await expoPdfRenderer.renderPdf('<p>Text</p>', LAYOUT)).toEqual(Uint8Array.of(1, 2));

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Text</p>',
    width: 595,
    height: 842,
    margins: LAYOUT.margins,
    textZoom: 100,
  });
  expect(File).toHaveBeenLastCalledWith('file:///cache/Print/a.pdf');
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('renderPdf deletes the cached PDF when reading it fails', async () => {
  const file = mockPrintedFile();
  file.bytes.mockRejectedValue(new Error('Unable to read'));

  await expect(expoPdfRenderer.renderPdf('', LAYOUT)).rejects.toThrow('Unable to read');
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('renderPdf rejects when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
  await expect(expoPdfRenderer.renderPdf('', LAYOUT)).rejects.toThrow('writing the PDF data');
});
