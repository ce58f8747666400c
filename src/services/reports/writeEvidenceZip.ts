import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { padNumber } from '../../domain/dates';
import { UserError } from '../../domain/errors';
import { sanitizeFileName } from '../../domain/fileNames';
import { hasIntactOriginal } from '../../domain/reports/exhibitOutcome';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import type { SharedFile } from '../../platform/ShareSheet';
import type { Services } from '../Services';
import type { GeneratedReport } from './renderReport';

const CHUNK_BYTES = 1024 * 1024;
// fflate does not write ZIP64, so offsets have 32 bits and the entry count has 16. The margins hold the headers.
const MAX_CONTENT_BYTES = 4_000_000_000;
const MAX_FILE_COUNT = 65_000;

type ArchivedFile = { name: string; path: string; byteCount: number };

function listArchivedFiles({ parts, exhibits }: GeneratedReport): ArchivedFile[] {
  const digitCount = String(exhibits.length).length;
  return [
    ...parts.map(({ fileName, path, byteCount }) => ({ name: fileName, path, byteCount })),
    ...exhibits.filter(hasIntactOriginal).map(({ number, fileName, attachment }) => ({
      name: `originals/Exhibit ${padNumber(number, digitCount)} - ${sanitizeFileName(fileName)}`,
      path: attachment.fileUri,
      byteCount: attachment.bytes,
    })),
  ];
}

function assertWithinZipLimits(fileCount: number, byteCount: number): void {
  if (byteCount <= MAX_CONTENT_BYTES && fileCount <= MAX_FILE_COUNT) return;
  throw new UserError(`byteCount (${byteCount}) or fileCount (${fileCount}) exceeds the limits of a ZIP file`, {
    userMessage: 'A ZIP can hold up to 4 GB and 65,000 files. Make a report for fewer dates.',
  });
}

/** Streams the report's parts, its original files and SHA256SUMS into one ZIP. Memory holds one file at a time. */
export async function writeEvidenceZip(
  { fileStore, cryptoProvider }: Services,
  report: GeneratedReport,
  control: TaskControl,
): Promise<SharedFile> {
  const files = listArchivedFiles(report);
  const totalBytes = files.reduce((total, { byteCount }) => total + byteCount, 0);
  assertWithinZipLimits(files.length, totalBytes);

  const path = `${report.outputDirectory}/${report.baseName} with originals.zip`;
  const writer = await fileStore.openWriter(path);
  const pendingChunks: Uint8Array[] = [];
  // Entries are stored without compression, so the callback runs synchronously.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    throwIfCanceled(control);
    for (const chunk of pendingChunks.splice(0)) await writer.writeChunk(chunk);
  }

  async function addFile(name: string, bytes: Uint8Array): Promise<void> {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for (let offset = 0; offset === 0 || offset < bytes.length; offset += CHUNK_BYTES) {
      entry.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
      await flushChunks();
    }
  }

  try {
    let checksums = '';
    let writtenBytes = 0;
    for (const [index, file] of files.entries()) {
      control.reportProgress?.({
        label: `Adding file ${index + 1} of ${files.length}`,
        fraction: writtenBytes / totalBytes,
      });
      const bytes = await fileStore.readFile(file.path);
      checksums += `${await cryptoProvider.hashBytes(bytes)}  ${file.name}\n`;
      await addFile(file.name, bytes);
      writtenBytes += file.byteCount;
    }
    await addFile('SHA256SUMS', strToU8(checksums));
    zip.end();
    await flushChunks();
    await writer.commitFile();
    return { path, mime: 'application/zip' };
  } catch (error) {
    await writer.discardFile();
    throw error;
  }
}
