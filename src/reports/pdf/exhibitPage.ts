import type { PDFPage } from '@cantoo/pdf-lib';

import { getContentWidth, type PageLayout } from '../../domain/reports/pageLayout';
import type { Exhibit } from '../../domain/reports/printedEntry';
import { joinDetails } from '../../domain/text';
import { drawTextLine, PDF_COLORS, type PdfCanvas } from './pdfCanvas';

const CAPTION_HEIGHT = 48;
const FILE_NAME_SIZE = 9;

type Size = { width: number; height: number };
type Box = Size & { x: number; y: number };

/** Returns the area below the caption. */
export function getExhibitFrame(layout: PageLayout): Size {
  const { height, margins } = layout;
  return { width: getContentWidth(layout), height: height - margins.top - margins.bottom - CAPTION_HEIGHT };
}

/** The caption has a standard font and one line. The index, which is rendered from HTML, shows any name whole. */
function getCaptionFileName({ regularFont }: PdfCanvas, fileName: string, maxWidth: number): string {
  const codePoints = regularFont.getCharacterSet();
  const isDrawable =
    [...fileName].every((character) => codePoints.includes(character.codePointAt(0) ?? 0)) &&
    regularFont.widthOfTextAtSize(fileName, FILE_NAME_SIZE) < maxWidth * 0.9;
  return isDrawable ? fileName : 'See the index of exhibits for the file name.';
}

type ExhibitPage = { exhibit: Exhibit; pageIndex: number; pageCount: number; contentSize: Size };

/** Adds a captioned page, and returns the outlined box in which to draw the content. */
export function addExhibitPage(
  canvas: PdfCanvas,
  layout: PageLayout,
  { exhibit, pageIndex, pageCount, contentSize }: ExhibitPage,
): { page: PDFPage; box: Box } {
  const { width, height, margins } = layout;
  const page = canvas.document.addPage([width, height]);
  const top = height - margins.top;
  const left = { x: margins.left, font: canvas.regularFont };
  const position = joinDetails(
    `Attached to entry ${exhibit.entryNumber}`,
    pageCount > 1 && `Sheet ${pageIndex + 1} of ${pageCount}`,
  );
  const fileName = getCaptionFileName(canvas, exhibit.fileName, getContentWidth(layout));
  drawTextLine(page, `Exhibit ${exhibit.number}`, {
    ...left,
    y: top - 11,
    font: canvas.boldFont,
    size: 13,
    isStrong: true,
  });
  drawTextLine(page, position, {
    ...left,
    x: width - margins.right,
    y: top - 11,
    size: 9,
    isStrong: true,
    align: 'right',
  });
  drawTextLine(page, fileName, { ...left, y: top - 25, size: FILE_NAME_SIZE, isStrong: true });
  drawTextLine(page, `SHA-256 of the original file: ${exhibit.attachment.sha256}`, { ...left, y: top - 37 });

  const box = { ...contentSize, x: (width - contentSize.width) / 2, y: top - CAPTION_HEIGHT - contentSize.height };
  page.drawRectangle({ ...box, borderWidth: 1.5, borderColor: PDF_COLORS.secondaryText });
  return { page, box };
}
