import type { ExhibitOutcome } from '../../domain/reports/exhibitOutcome';
import { countPages, formatPageSpan, splitIntoParts } from '../../domain/reports/parts';
import type { ReportDocument } from '../../domain/reports/reportDocument';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import type { SharedFile } from '../../platform/ShareSheet';
import { assemblePart } from '../../reports/pdf/assemblePart';
import type { Services } from '../Services';
import { renderExhibits } from './renderExhibits';
import { renderTextSegments } from './renderTextSegments';
import { createReportJob, WORK_UNITS } from './reportJob';

export type ReportPart = SharedFile & {
  fileName: string;
  byteCount: number;
  firstPageNumber: number;
  pageCount: number;
};

export type GeneratedReport = Pick<ReportDocument, 'layout'> & {
  /** The file name without the part number and the extension. */
  baseName: string;
  /** Holds every file of this report. Relative to the data directory. */
  outputDirectory: string;
  parts: ReportPart[];
  exhibits: ExhibitOutcome[];
};

/** Writes the parts of `report` to `outputDirectory`. The caller deletes that directory after a failure. */
export async function renderReport(
  services: Services,
  report: ReportDocument,
  outputDirectory: string,
  control: TaskControl,
): Promise<GeneratedReport> {
  const { fileStore } = services;
  const { title, dateRange, generatedAt, checkCode, layout } = report;
  const segmentDirectory = `${outputDirectory}/segments`;
  const job = createReportJob(services, report, control, segmentDirectory);
  const exhibits = await renderExhibits(job);
  const segmentsByPart = splitIntoParts(await renderTextSegments(job, exhibits.outcomes), exhibits.segments);

  const partCount = segmentsByPart.length;
  const totalPageCount = countPages(segmentsByPart.flat());
  const stamp = { title, dateRange, generatedAt, checkCode, layout, partCount, totalPageCount };
  const baseName = `${title} ${dateRange.startDate} to ${dateRange.endDate}`;
  const parts: ReportPart[] = [];
  for (const segments of segmentsByPart) {
    const partNumber = parts.length + 1;
    const firstPageNumber = countPages(parts) + 1;
    job.startStep('Numbering the pages', WORK_UNITS.section / partCount);
    const sources = segments.map((segment) => ({
      title: segment.title,
      readBytes(): Promise<Uint8Array> {
        throwIfCanceled(control);
        return fileStore.readFile(segment.path);
      },
    }));
    const { bytes, pageCount } = await assemblePart(sources, { ...stamp, partNumber, firstPageNumber });
    const partLabel = ` part ${partNumber} of ${partCount} pages ${formatPageSpan(firstPageNumber, pageCount)}`;
    const fileName = `${baseName}${partCount > 1 ? partLabel : ''}.pdf`;
    const path = `${outputDirectory}/${fileName}`;
    await fileStore.writeFile(path, bytes);
    parts.push({ path, fileName, mime: 'application/pdf', byteCount: bytes.length, firstPageNumber, pageCount });
  }
  await fileStore.deleteDirectory(segmentDirectory);
  throwIfCanceled(control);
  return { layout, baseName, outputDirectory, parts, exhibits: exhibits.outcomes };
}
