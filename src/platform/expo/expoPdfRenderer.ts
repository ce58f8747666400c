import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '../PdfRenderer';

export const expoPdfRenderer: PdfRenderer = {
  async renderPdf(html, layout) {
    const { uri } = await printToFileAsync({ html, ...layout, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
