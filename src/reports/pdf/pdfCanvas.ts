import { colorString, ParseSpeeds, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';

import { LIGHT_THEME } from '../../theme/colors';

export { encodeToBase64 } from '@cantoo/pdf-lib';

export const PDF_COLORS = {
  text: colorString(LIGHT_THEME.onSurface).rgb,
  secondaryText: colorString(LIGHT_THEME.onSurfaceVariant).rgb,
  outline: colorString(LIGHT_THEME.outline).rgb,
  brand: colorString(LIGHT_THEME.tones.brand.foreground).rgb,
};

/** A new document with the fonts that stamps and captions use. */
export type PdfCanvas = { document: PDFDocument; regularFont: PDFFont; boldFont: PDFFont };

export type PdfContent = { bytes: Uint8Array; pageCount: number };

export async function createPdfCanvas(): Promise<PdfCanvas> {
  const document = await PDFDocument.create({ updateMetadata: false });
  return {
    document,
    regularFont: document.embedStandardFont(StandardFonts.Helvetica),
    boldFont: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
}

/** The empty password opens a document that restricts editing but not viewing, as bank statements do. */
export function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { password: '', parseSpeed: ParseSpeeds.Fast, updateMetadata: false });
}

export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  return (await loadPdf(bytes)).getPageCount();
}

export async function savePdf({ document }: PdfCanvas): Promise<PdfContent> {
  // Object streams would be compressed in JavaScript, and some e-filing systems reject them.
  const bytes = await document.save({ useObjectStreams: false, objectsPerTick: 500 });
  return { bytes, pageCount: document.getPageCount() };
}

type TextOptions = { x: number; y: number; font: PDFFont; size?: number; isStrong?: boolean; align?: 'right' };

/** `text` must contain only characters of the standard font. With `align`, `x` is the right edge. */
export function drawTextLine(
  page: PDFPage,
  text: string,
  { x, y, font, size = 8, isStrong, align }: TextOptions,
): void {
  // drawText does not kern, whereas widthOfTextAtSize kerns adjacent characters.
  const width = align ? [...text].reduce((total, character) => total + font.widthOfTextAtSize(character, size), 0) : 0;
  page.drawText(text, { x: x - width, y, font, size, color: isStrong ? PDF_COLORS.text : PDF_COLORS.secondaryText });
}
