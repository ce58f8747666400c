type Size = { width: number; height: number };

/** Rows of the source image, in pixels. */
type ImageSlice = { originY: number; height: number };

// An image up to this height-to-width ratio, such as one phone screen, is legible on a single page.
const MAX_SINGLE_PAGE_RATIO = 2.4;
// At this scale the text of a phone screenshot prints at about 12 pt.
const SCREENSHOT_POINTS_PER_PIXEL = 0.28;
const MIN_SCREENSHOT_WIDTH_PT = 300;
const MAX_POINTS_PER_PIXEL = 1;
// Exceeds the height of a line of text, so a line that one slice cuts is whole in the next.
const OVERLAP_PT = 28;

/** Returns one slice per page, and the `scale` in points per pixel at which each fits `frame`. */
export function sliceImage(image: Size, frame: Size): { scale: number; slices: ImageSlice[] } {
  const maxScale = Math.min(frame.width / image.width, MAX_POINTS_PER_PIXEL);
  if (image.height <= image.width * MAX_SINGLE_PAGE_RATIO) {
    return { scale: Math.min(maxScale, frame.height / image.height), slices: [{ originY: 0, height: image.height }] };
  }
  const scale = Math.min(maxScale, Math.max(SCREENSHOT_POINTS_PER_PIXEL, MIN_SCREENSHOT_WIDTH_PT / image.width));
  const overlap = Math.ceil(OVERLAP_PT / scale);
  const uniqueHeight = Math.max(1, image.height - overlap);
  const sliceCount = Math.ceil(uniqueHeight / (Math.floor(frame.height / scale) - overlap));
  const stride = Math.ceil(uniqueHeight / sliceCount);
  const slices = Array.from({ length: sliceCount }, (_, index) => ({
    originY: index * stride,
    height: Math.min(stride + overlap, image.height - index * stride),
  }));
  return { scale, slices };
}
