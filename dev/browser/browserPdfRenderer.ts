import { UserError } from '../../src/domain/errors';
import type { PdfRenderer } from '../../src/platform/PdfRenderer';
import { getPrintServerPort } from '../server/ports';

export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(html, layout) {
    const url = `http://127.0.0.1:${getPrintServerPort(Number(location.port))}/`;
    const response = await fetch(url, { method: 'POST', body: JSON.stringify({ html, layout }) });
    if (response.ok) return new Uint8Array(await response.arrayBuffer());
    throw new UserError(`The print server responded with status ${response.status}`, {
      userMessage: await response.text(),
    });
  },
};
