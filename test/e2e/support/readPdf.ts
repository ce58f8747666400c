/** `y` is the baseline, in points from the bottom of the page. */
type TextItem = { text: string; x: number; y: number; width: number };

/** Removes whitespace, which depends on where the installed fonts break the lines. */
export function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

/** Parses a PDF with pdf.js, independently of the library that wrote it. */
export async function readPdf(bytes: Uint8Array) {
  const { getDocument, OPS, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const content = (await page.getTextContent({ disableNormalization: true })).items.filter((item) => 'str' in item);
    const items: TextItem[] = content
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, transform, width }) => ({ text: str, x: transform[4], y: transform[5], width }));
    pages.push({
      width: Math.round(page.view[2]),
      height: Math.round(page.view[3]),
      items,
      text: content
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' '),
      /** Returns the pixel width and height of each image. */
      async listImageSizes() {
        const { fnArray, argsArray } = await page.getOperatorList();
        return argsArray
          .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
          .map((values) => values.slice(1, 3));
      },
    });
  }
  const bookmarks = ((await pdf.getOutline()) ?? []).map(({ title }) => title);
  return { pages, bookmarks, text: pages.map((page) => page.text).join(' ') };
}
