import { sliceImage } from '../../domain/reports/imageSlices';
import type { PageLayout } from '../../domain/reports/pageLayout';
import type { Exhibit } from '../../domain/reports/printedEntry';
import { addExhibitPage, getExhibitFrame } from './exhibitPage';
import { createPdfCanvas, savePdf, type PdfContent } from './pdfCanvas';
import { stripJpegMetadata } from './stripImageMetadata';

// 216 dots per inch.
const PIXELS_PER_POINT = 3;

type ImageSource = {
  width: number;
  height: number;
  /** Returns a JPEG of `height` rows from `originY`, scaled down to at most `maxWidth`. */
  encodeSlice(slice: { originY: number; height: number }, maxWidth: number): Promise<Uint8Array>;
};

/** Draws `image` on one page, or on several when it is tall. */
export async function buildImageExhibit(exhibit: Exhibit, image: ImageSource, layout: PageLayout): Promise<PdfContent> {
  const canvas = await createPdfCanvas();
  const { scale, slices } = sliceImage(image, getExhibitFrame(layout));
  for (const [pageIndex, slice] of slices.entries()) {
    const contentSize = { width: image.width * scale, height: slice.height * scale };
    const jpeg = await image.encodeSlice(slice, Math.ceil(contentSize.width * PIXELS_PER_POINT));
    const { page, box } = addExhibitPage(canvas, layout, { exhibit, pageIndex, pageCount: slices.length, contentSize });
    page.drawImage(await canvas.document.embedJpg(stripJpegMetadata(jpeg)), box);
  }
  return savePdf(canvas);
}
