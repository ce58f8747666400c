import { degrees, type PageBoundingBox, type PDFPage } from '@cantoo/pdf-lib';

import type { PageLayout } from '../../domain/reports/pageLayout';
import type { Exhibit } from '../../domain/reports/printedEntry';
import { addExhibitPage, getExhibitFrame } from './exhibitPage';
import { flattenAnnotations } from './flattenAnnotations';
import { createPdfCanvas, loadPdf, savePdf, type PdfContent } from './pdfCanvas';
import { stripImageMetadata } from './stripImageMetadata';

function getVisibleBounds(page: PDFPage): PageBoundingBox {
  const { x, y, width, height } = page.getCropBox();
  return {
    left: Math.min(x, x + width),
    right: Math.max(x, x + width),
    bottom: Math.min(y, y + height),
    top: Math.max(y, y + height),
  };
}

/** Draws each page of an attached PDF, scaled to fit between the caption and the footer. */
export async function buildDocumentExhibit(
  exhibit: Exhibit,
  bytes: Uint8Array,
  layout: PageLayout,
): Promise<PdfContent> {
  const source = await loadPdf(bytes);
  const sourcePages = source.getPages();
  const pageCount = sourcePages.length;
  if (pageCount === 0) throw new Error(`The PDF of exhibit ${exhibit.number} has no pages`);
  // Generates an appearance only for the fields that have none.
  source.getForm().updateFieldAppearances();
  for (const page of sourcePages) {
    // Creates the content stream of a blank page, without which it cannot be embedded.
    page.pushOperators();
    flattenAnnotations(page);
  }
  stripImageMetadata(source);
  await source.flush();

  const canvas = await createPdfCanvas();
  const frame = getExhibitFrame(layout);
  const embeddedPages = await canvas.document.embedPages(sourcePages, sourcePages.map(getVisibleBounds));
  embeddedPages.forEach((embeddedPage, pageIndex) => {
    const quarterTurns = ((sourcePages[pageIndex]?.getRotation().angle ?? 0) / 90) & 3;
    const [width, height] =
      quarterTurns % 2 === 0 ? [embeddedPage.width, embeddedPage.height] : [embeddedPage.height, embeddedPage.width];
    const scale = Math.min(frame.width / width, frame.height / height);
    const contentSize = { width: width * scale, height: height * scale };
    const { page, box } = addExhibitPage(canvas, layout, { exhibit, pageIndex, pageCount, contentSize });
    // Rotate is clockwise. The page turns around its origin, which moves to another corner of the box.
    page.drawPage(embeddedPage, {
      x: box.x + (quarterTurns >= 2 ? box.width : 0),
      y: box.y + (quarterTurns === 1 || quarterTurns === 2 ? box.height : 0),
      xScale: scale,
      yScale: scale,
      rotate: degrees(-90 * quarterTurns),
    });
  });
  return savePdf(canvas);
}
