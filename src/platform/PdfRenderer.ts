import type { PageLayout } from '../domain/reports/pageLayout';

export type PdfRenderer = {
  /**
   * `html` must be self-contained, and must repeat `layout.margins` in an `@page` rule. Calls must not overlap, and
   * the promise may never settle.
   */
  renderPdf(html: string, layout: PageLayout): Promise<Uint8Array>;
};
