import { UserError } from '../../domain/errors';
import type { ReportOptions } from '../../domain/reports/reportOptions';
import type { TaskControl } from '../../domain/taskControl';
import { TEMPORARY_DIRECTORY } from '../../platform/FileStore';
import type { SharedFile } from '../../platform/ShareSheet';
import type { Services } from '../Services';
import type { GeneratedReport } from './renderReport';
import { loadReportDocument } from './reportContent';

export type { GeneratedReport, ReportPart } from './renderReport';

// The PDF and ZIP libraries are evaluated on first use, not at start-up.
/* eslint-disable @typescript-eslint/no-require-imports -- import() would fetch a second bundle from the dev server. */
const loadReportRenderer = (): typeof import('./renderReport') => require('./renderReport');
const loadZipWriter = (): typeof import('./writeEvidenceZip') => require('./writeEvidenceZip');
const loadPdfCanvas = (): typeof import('../../reports/pdf/pdfCanvas') => require('../../reports/pdf/pdfCanvas');
/* eslint-enable @typescript-eslint/no-require-imports */

/** Never rejects: files that cannot be deleted now are removed at the next start-up. */
export function deleteReport({ fileStore }: Services, report: Pick<GeneratedReport, 'outputDirectory'>): Promise<void> {
  return fileStore.deleteDirectory(report.outputDirectory).catch(() => undefined);
}

/** Writes the report as temporary PDF files. After a failure or a cancellation, no file remains. */
export async function generateReport(
  services: Services,
  options: ReportOptions,
  control: TaskControl = {},
): Promise<GeneratedReport> {
  const report = await loadReportDocument(services, options);
  if (report.entries.length === 0) {
    throw new UserError(`No record matches the options of reportType ${options.reportType}`, {
      userMessage: 'There is nothing to report for these dates and choices.',
    });
  }
  const outputDirectory = `${TEMPORARY_DIRECTORY}/report-${services.cryptoProvider.generateUuid()}`;
  try {
    return await loadReportRenderer().renderReport(services, report, outputDirectory, control);
  } catch (error) {
    await deleteReport(services, { outputDirectory });
    throw error;
  }
}

/** Writes a ZIP of `report` and its original files. `deleteReport` deletes it too. */
export function createEvidenceZip(
  services: Services,
  report: GeneratedReport,
  control: TaskControl = {},
): Promise<SharedFile> {
  return loadZipWriter().writeEvidenceZip(services, report, control);
}

/** Returns a function that gives the bytes of `file` from `start` up to `end`, in base64. */
export async function openRangeReader(
  { fileStore }: Services,
  file: SharedFile,
): Promise<(start: number, end: number) => Promise<string>> {
  const bytes = await fileStore.readFile(file.path);
  return async (start, end) => loadPdfCanvas().encodeToBase64(bytes.subarray(start, end));
}
