import type { PDFDocumentLoadingTask } from 'pdfjs-dist';

const RANGE_CHUNK_BYTES = 256 * 1024;

export type PdfSource = {
  byteCount: number;
  /** Returns the bytes from `start` up to `end` in base64, since only JSON crosses into the web view. */
  readRange(start: number, end: number): Promise<string>;
};

/* eslint-disable @typescript-eslint/no-require-imports -- import() would fetch a second bundle at run time. */
function loadPdfJs(): typeof import('pdfjs-dist') {
  // With the worker module loaded, pdf.js runs it on this thread and requests no script.
  require('pdfjs-dist/legacy/build/pdf.worker.mjs');
  return require('pdfjs-dist/legacy/build/pdf.mjs');
}
/* eslint-enable @typescript-eslint/no-require-imports */

/** Opens a PDF, and reads only the byte ranges that the requested pages need. */
export function openPdf({ byteCount, readRange }: PdfSource, onReadError: () => void): PDFDocumentLoadingTask {
  const { getDocument, PDFDataRangeTransport, VerbosityLevel } = loadPdfJs();

  class RangeTransport extends PDFDataRangeTransport {
    override requestDataRange(start: number, end: number): void {
      readRange(start, end)
        .then((base64) =>
          this.onDataRange(
            start,
            Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
          ),
        )
        .catch(onReadError);
    }
  }

  return getDocument({
    range: new RangeTransport(byteCount, null),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
}
