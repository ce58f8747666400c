export const MAX_PART_ENTRY_COUNT = 500;

// A common e-filing limit is 25 MB. This is below it in both decimal and binary megabytes.
const MAX_PART_BYTES = 24_900_000;
// The remainder of a part holds the first page, which precedes a segment of entries.
const MAX_SEGMENT_BYTES = 24_000_000;
// An upper bound for the header, the footer and a bookmark.
const STAMP_BYTES_PER_PAGE = 2500;

/** Consecutive pages that were generated together. A part is a run of whole segments. */
export type SegmentSize = { byteCount: number; pageCount: number; entryCount: number };

export function countPages(segments: Pick<SegmentSize, 'pageCount'>[]): number {
  return segments.reduce((total, { pageCount }) => total + pageCount, 0);
}

function estimateStampedBytes({ byteCount, pageCount }: Omit<SegmentSize, 'entryCount'>): number {
  return byteCount + pageCount * STAMP_BYTES_PER_PAGE;
}

export function isSegmentTooLarge({ bytes, pageCount }: { bytes: Uint8Array; pageCount: number }): boolean {
  return estimateStampedBytes({ byteCount: bytes.length, pageCount }) > MAX_SEGMENT_BYTES;
}

function packSegments<Segment extends SegmentSize>(segments: Segment[]): Segment[][] {
  const parts: Segment[][] = [];
  let byteCount = Infinity;
  let entryCount = 0;
  for (const segment of segments) {
    const segmentBytes = estimateStampedBytes(segment);
    if (byteCount + segmentBytes > MAX_PART_BYTES || entryCount + segment.entryCount > MAX_PART_ENTRY_COUNT) {
      parts.push([]);
      byteCount = 0;
      entryCount = 0;
    }
    parts.at(-1)?.push(segment);
    byteCount += segmentBytes;
    entryCount += segment.entryCount;
  }
  return parts;
}

/** Keeps the order. `exhibitSegments` join the last part when all of them fit, and otherwise get parts of their own. */
export function splitIntoParts<Segment extends SegmentSize>(
  textSegments: Segment[],
  exhibitSegments: Segment[],
): Segment[][] {
  const textParts = packSegments(textSegments);
  const joinedParts = packSegments([...textSegments, ...exhibitSegments]);
  return joinedParts.length === textParts.length ? joinedParts : [...textParts, ...packSegments(exhibitSegments)];
}

export function formatPageSpan(firstPageNumber: number, pageCount: number): string {
  return pageCount === 1 ? String(firstPageNumber) : `${firstPageNumber}-${firstPageNumber + pageCount - 1}`;
}
