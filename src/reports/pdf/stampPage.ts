import type { PDFFont, PDFPage } from '@cantoo/pdf-lib';

import { getInstantDate, getInstantOffset, getInstantTime, type DateRange, type Instant } from '../../domain/dates';
import { SHORT_DISCLAIMER } from '../../domain/disclaimer';
import type { PageLayout } from '../../domain/reports/pageLayout';
import { joinDetails } from '../../domain/text';
import { drawTextLine, PDF_COLORS } from './pdfCanvas';

const TOP_BAR_HEIGHT = 5;

/** What every page of one part shows. It is drawn in a standard font, so it has no user text and no localized date. */
export type PartStamp = {
  title: string;
  dateRange: DateRange;
  generatedAt: Instant;
  checkCode: string;
  layout: PageLayout;
  partNumber: number;
  partCount: number;
  /** The number of the part's first page within the whole report. */
  firstPageNumber: number;
  totalPageCount: number;
};

/** Draws the top bar, the running header and the footer. CSS cannot repeat them on iOS. */
export function stampPage(page: PDFPage, pageIndex: number, font: PDFFont, stamp: PartStamp): void {
  const { title, dateRange, generatedAt, checkCode, layout, partNumber, partCount, totalPageCount } = stamp;
  const { y: bottom, width, height } = page.getMediaBox();
  const top = bottom + height;
  const pageNumber = stamp.firstPageNumber + pageIndex;
  const left = { x: layout.margins.left, font };
  const right = { x: width - layout.margins.right, font, align: 'right' } as const;
  const generationTime = `${getInstantDate(generatedAt)} ${getInstantTime(generatedAt)} (UTC${getInstantOffset(generatedAt)})`;

  page.drawRectangle({ x: 0, y: top - TOP_BAR_HEIGHT, width, height: TOP_BAR_HEIGHT, color: PDF_COLORS.brand });
  if (pageNumber > 1) {
    drawTextLine(page, title, { ...left, y: top - 30 });
    drawTextLine(page, `${dateRange.startDate} to ${dateRange.endDate}`, { ...right, y: top - 30 });
  }
  page.drawRectangle({ x: left.x, y: 48, width: right.x - left.x, height: 0.5, color: PDF_COLORS.outline });
  drawTextLine(page, joinDetails(`Generated ${generationTime}`, `Check code ${checkCode}`), { ...left, y: 36 });
  drawTextLine(page, `Page ${pageNumber} of ${totalPageCount}`, { ...right, y: 36, isStrong: true });
  drawTextLine(page, SHORT_DISCLAIMER, { ...left, y: 25 });
  if (partCount > 1) drawTextLine(page, `Part ${partNumber} of ${partCount}`, { ...right, y: 25 });
}
