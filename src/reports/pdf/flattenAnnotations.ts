import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from '@cantoo/pdf-lib';

// Without an appearance stream, these neither cover the page's content nor add to it.
const OMISSIBLE_SUBTYPES = ['Link', 'Popup', 'Widget', 'Text', 'Highlight', 'Underline'].map(PDFName.of);

function readNumbers(dict: PDFDict, key: string): number[] {
  const array = dict.lookupMaybe(PDFName.of(key), PDFArray);
  return array?.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber()) ?? [];
}

/** Returns the bounding box of `rectangle` after `matrix`. */
function transformRectangle(
  [x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[],
  [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[] = [],
): { x: number; y: number; width: number; height: number } {
  return {
    x: Math.min(a * x1, a * x2) + Math.min(c * y1, c * y2) + e,
    y: Math.min(b * x1, b * x2) + Math.min(d * y1, d * y2) + f,
    width: Math.abs(a * (x2 - x1)) + Math.abs(c * (y2 - y1)),
    height: Math.abs(b * (x2 - x1)) + Math.abs(d * (y2 - y1)),
  };
}

function findAppearance(annotation: PDFDict): PDFStream | undefined {
  const appearance = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const stream = appearance instanceof PDFDict && state ? appearance.lookup(state) : appearance;
  return stream instanceof PDFStream ? stream : undefined;
}

function drawAnnotation(page: PDFPage, annotation: PDFDict): void {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  if (flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView)) return;
  const appearance = findAppearance(annotation);
  if (!appearance) {
    const subtype = annotation.lookup(PDFName.of('Subtype'), PDFName);
    if (OMISSIBLE_SUBTYPES.includes(subtype)) return;
    throw new Error(`An annotation with Subtype ${subtype.asString()} has no appearance stream`);
  }
  // ISO 32000-1, 12.5.5: the appearance's transformed BBox is mapped onto the annotation's Rect.
  const source = transformRectangle(readNumbers(appearance.dict, 'BBox'), readNumbers(appearance.dict, 'Matrix'));
  const target = transformRectangle(readNumbers(annotation, 'Rect'));
  if (source.width === 0 || source.height === 0) return;
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scaleX, 0, 0, scaleY, target.x - source.x * scaleX, target.y - source.y * scaleY),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(appearance))),
    popGraphicsState(),
  );
}

/**
 * Draws form values, signatures and markup into the content of `page`, because an embedded page has no annotations.
 * Throws for markup that cannot be drawn, which may be what covers private text.
 */
export function flattenAnnotations(page: PDFPage): void {
  for (const reference of page.node.Annots()?.asArray() ?? []) {
    const annotation = page.doc.context.lookup(reference);
    if (annotation instanceof PDFDict) drawAnnotation(page, annotation);
  }
  page.node.delete(PDFName.Annots);
}
