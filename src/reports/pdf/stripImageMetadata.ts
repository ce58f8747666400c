import {
  decodePDFRawStream,
  mergeUint8Arrays,
  PDFArray,
  PDFName,
  PDFRawStream,
  type PDFDocument,
} from '@cantoo/pdf-lib';

const START_OF_SCAN = 0xda;
// APP1 (Exif and XMP), APP11 (C2PA), APP13 (IPTC) and COM can each hold a location.
const METADATA_MARKERS = [0xe1, 0xeb, 0xed, 0xfe];

const FILTER_KEY = PDFName.of('Filter');
const JPEG_FILTER = PDFName.of('DCTDecode');

/** Removes metadata segments without decoding the image. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const keptSegments = [jpeg.subarray(0, 2)];
  let offset = 2;
  for (let marker = view.getUint8(offset + 1); marker !== START_OF_SCAN; marker = view.getUint8(offset + 1)) {
    // A second 0xff is a fill byte, which has no length field.
    const length = marker === 0xff ? 1 : 2 + view.getUint16(offset + 2);
    if (!METADATA_MARKERS.includes(marker)) keptSegments.push(jpeg.subarray(offset, offset + length));
    offset += length;
  }
  return mergeUint8Arrays([...keptSegments, jpeg.subarray(offset)]);
}

/** A PDF made from photos holds their JPEG files whole, including the location. */
export function stripImageMetadata({ context }: PDFDocument): void {
  for (const [reference, stream] of context.enumerateIndirectObjects()) {
    if (!(stream instanceof PDFRawStream)) continue;
    const { dict } = stream;
    dict.delete(PDFName.of('Metadata'));
    const filter = dict.lookup(FILTER_KEY);
    const filters = filter instanceof PDFArray ? filter.asArray() : [filter];
    if (filters.at(-1) !== JPEG_FILTER) continue;
    dict.set(FILTER_KEY, context.obj(filters.slice(0, -1)));
    const jpeg = decodePDFRawStream(stream).decode();
    dict.set(FILTER_KEY, JPEG_FILTER);
    if (filters.length > 1) dict.delete(PDFName.of('DecodeParms'));
    context.assign(reference, PDFRawStream.of(dict, stripJpegMetadata(jpeg)));
  }
}
