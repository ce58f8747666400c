import { test as baseTest, type Browser } from '@playwright/test';

import { printHtml } from '../../../dev/server/chromium';
import { DEFAULT_REPORT_OPTIONS, type ReportOptions } from '../../../src/domain/reports/reportOptions';
import { generateReport } from '../../../src/services/reports/reportFiles';
import { createTestServices } from '../../fakes/createTestServices';
import { readPdf } from './readPdf';

async function createReportHarness(browser: Browser) {
  const htmlDocuments: string[] = [];
  const services = await createTestServices({
    pdfRenderer: {
      renderPdf(html, layout) {
        htmlDocuments.push(html);
        return printHtml(browser, html, layout);
      },
    },
  });

  /** Generates a report, and returns its parsed parts. */
  async function generateParts(options: Partial<ReportOptions> = {}) {
    const report = await generateReport(services, { ...DEFAULT_REPORT_OPTIONS, ...options });
    const parts = [];
    for (const { path, fileName } of report.parts) {
      const bytes = Buffer.from(await services.fileStore.readFile(path));
      parts.push({ fileName, bytes, ...(await readPdf(bytes)) });
    }
    return parts;
  }

  return { services, htmlDocuments, generateParts };
}

/** Runs the report services under Node, with Chromium as the renderer and without the screens. */
export const test = baseTest.extend<{ harness: Awaited<ReturnType<typeof createReportHarness>> }>({
  harness: async ({ browser }, provideFixture) => provideFixture(await createReportHarness(browser)),
});
