/** All lengths are PDF points. */
export type PageLayout = {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
};

export type PdfRenderer = {
  /** `html` must be self-contained, and must repeat `layout.margins` in an `@page` rule. */
  renderPdf(html: string, layout: PageLayout): Promise<Uint8Array>;
};
