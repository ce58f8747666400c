import { randomBytes } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** Stored in the GPS directory of the Exif data of `createLocatedPhoto`. */
export const LOCATION_MARKER = 'SECRET-DATUM';

export function createLocatedPhoto(width = 1200, height = 900) {
  return sharp({ create: { width, height, channels: 3, background: '#c08040' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1', GPSMapDatum: LOCATION_MARKER } })
    .jpeg()
    .toBuffer();
}

/** Creates a PDF with one page per text. `paddingBytes` of incompressible data are among the first page's resources. */
export async function createTestPdf(pageTexts: string[], paddingBytes = 0) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage([612, 792]).drawText(text, { x: 72, y: 20 });
  if (paddingBytes > 0) {
    const image = {
      Subtype: 'Image',
      Width: 1000,
      Height: paddingBytes / 1000,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    };
    const stream = pdf.context.stream(new Uint8Array(randomBytes(paddingBytes)), image);
    pdf.getPage(0).node.newXObject('Padding', pdf.context.register(stream));
  }
  return pdf;
}
