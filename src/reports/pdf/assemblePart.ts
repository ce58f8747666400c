import { PDFHexString, PDFName, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

import { getEpochMs } from '../../domain/dates';
import { createPdfCanvas, loadPdf, savePdf, type PdfContent } from './pdfCanvas';
import { stampPage, type PartStamp } from './stampPage';

type Bookmark = { title: string; page: PDFPage };

function addBookmarks({ context, catalog }: PDFDocument, bookmarks: Bookmark[]): void {
  const rootReference = context.nextRef();
  const items = bookmarks.map((bookmark) => ({ ...bookmark, reference: context.nextRef() }));
  items.forEach(({ title, page, reference }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: [page.ref, 'Fit'],
      Parent: rootReference,
      Prev: items[index - 1]?.reference,
      Next: items[index + 1]?.reference,
    });
    context.assign(reference, item);
  });
  const root = { Type: 'Outlines', First: items[0]?.reference, Last: items.at(-1)?.reference, Count: items.length };
  context.assign(rootReference, context.obj(root));
  catalog.set(PDFName.of('Outlines'), rootReference);
}

/** Joins `segments` into one file with a bookmark for each, and stamps every page. */
export async function assemblePart(
  segments: { title: string; readBytes(): Promise<Uint8Array> }[],
  stamp: PartStamp,
): Promise<PdfContent> {
  const canvas = await createPdfCanvas();
  const { document } = canvas;
  const bookmarks: Bookmark[] = [];
  for (const { title, readBytes } of segments) {
    const source = await loadPdf(await readBytes());
    const pages = await document.copyPages(source, source.getPageIndices());
    for (const page of pages) document.addPage(page);
    if (pages[0]) bookmarks.push({ title, page: pages[0] });
  }
  document.getPages().forEach((page, pageIndex) => stampPage(page, pageIndex, canvas.regularFont, stamp));
  addBookmarks(document, bookmarks);
  document.setTitle(stamp.title);
  document.setCreator('Evenkeel');
  document.setCreationDate(new Date(getEpochMs(stamp.generatedAt)));
  return savePdf(canvas);
}
