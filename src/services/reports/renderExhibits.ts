import type { ExhibitOutcome, OmissionReason } from '../../domain/reports/exhibitOutcome';
import { isSegmentTooLarge } from '../../domain/reports/parts';
import type { Exhibit } from '../../domain/reports/printedEntry';
import { throwIfCanceled } from '../../domain/taskControl';
import { buildDocumentExhibit } from '../../reports/pdf/buildDocumentExhibit';
import { buildImageExhibit } from '../../reports/pdf/buildImageExhibit';
import type { PdfContent } from '../../reports/pdf/pdfCanvas';
import type { FileStore } from '../../platform/FileStore';
import { WORK_UNITS, type ReportJob, type Segment } from './reportJob';

async function readExternalFile(fileStore: FileStore, uri: string): Promise<Uint8Array> {
  const reader = await fileStore.openReader(uri);
  return reader.readChunk(reader.byteCount).finally(reader.closeFile);
}

async function renderImage({ services, report, control }: ReportJob, exhibit: Exhibit): Promise<PdfContent> {
  const { fileStore, imageResizer } = services;
  const image = await imageResizer.decodeImage(await fileStore.resolveUri(exhibit.attachment.fileUri));
  const { width, height } = image;

  async function encodeSlice(slice: { originY: number; height: number }, maxWidth: number): Promise<Uint8Array> {
    throwIfCanceled(control);
    const { uri } = await image.encodeJpeg({ region: { ...slice, originX: 0, width }, maxWidth, quality: 0.8 });
    return readExternalFile(fileStore, uri).finally(() => fileStore.releaseExternalFile(uri));
  }

  return buildImageExhibit(exhibit, { width, height, encodeSlice }, report.layout).finally(image.releaseImage);
}

async function renderExhibit(job: ReportJob, exhibit: Exhibit): Promise<PdfContent | OmissionReason> {
  const { fileStore, cryptoProvider } = job.services;
  const { fileUri, fileName, mime, sha256 } = exhibit.attachment;
  if ((await fileStore.getFileSize(fileUri)) === null) return 'missing';
  const bytes = await fileStore.readFile(fileUri);
  if ((await cryptoProvider.hashBytes(bytes)) !== sha256) return 'altered';
  const isImage = mime.startsWith('image/');
  // Some document providers report every file as application/octet-stream.
  if (!isImage && mime !== 'application/pdf' && !/\.pdf$/i.test(fileName)) return 'unsupported';
  try {
    const content = await (isImage
      ? renderImage(job, exhibit)
      : buildDocumentExhibit(exhibit, bytes, job.report.layout));
    return isSegmentTooLarge(content) ? 'tooLarge' : content;
  } catch {
    throwIfCanceled(job.control);
    return 'unreadable';
  }
}

/** Returns the outcome of every exhibit, and one segment for each that can be shown. */
export async function renderExhibits(job: ReportJob): Promise<{ outcomes: ExhibitOutcome[]; segments: Segment[] }> {
  const outcomes: ExhibitOutcome[] = [];
  const segments: Segment[] = [];
  for (const exhibit of job.report.exhibits) {
    job.startStep(`Preparing exhibit ${exhibit.number} of ${job.report.exhibits.length}`, WORK_UNITS.exhibit);
    const result = await renderExhibit(job, exhibit);
    if (typeof result === 'string') {
      outcomes.push({ ...exhibit, pageCount: 0, omissionReason: result });
    } else {
      outcomes.push({ ...exhibit, pageCount: result.pageCount, omissionReason: null });
      segments.push(await job.storeSegment(`Exhibit ${exhibit.number}: ${exhibit.fileName}`, result));
    }
  }
  return { outcomes, segments };
}
