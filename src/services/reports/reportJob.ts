import type { SegmentSize } from '../../domain/reports/parts';
import type { ReportDocument } from '../../domain/reports/reportDocument';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import type { PdfContent } from '../../reports/pdf/pdfCanvas';
import type { Services } from '../Services';

/** A temporary PDF file. `title` is its bookmark. */
export type Segment = SegmentSize & { title: string; path: string };

/** The state of one report's generation. */
export type ReportJob = {
  services: Services;
  report: ReportDocument;
  control: TaskControl;
  /** Throws when the task is canceled. Otherwise reports a step of `workUnits` as started. */
  startStep(label: string, workUnits: number): void;
  /** Writes `content` to a file, so that memory holds one part at most. */
  storeSegment(title: string, content: PdfContent, entryCount?: number): Promise<Segment>;
};

/** Approximate relative durations, which weight the progress bar. */
export const WORK_UNITS = { exhibit: 10, entry: 1, section: 30 };

export function createReportJob(
  services: Services,
  report: ReportDocument,
  control: TaskControl,
  segmentDirectory: string,
): ReportJob {
  // Tables, the first page with the index, and assembly are one section each.
  const totalUnits =
    report.exhibits.length * WORK_UNITS.exhibit + report.entries.length * WORK_UNITS.entry + 3 * WORK_UNITS.section;
  let startedUnits = 0;
  let segmentCount = 0;
  return {
    services,
    report,
    control,
    startStep(label, workUnits) {
      throwIfCanceled(control);
      control.reportProgress?.({ label, fraction: startedUnits / totalUnits });
      startedUnits += workUnits;
    },
    async storeSegment(title, { bytes, pageCount }, entryCount = 0) {
      segmentCount += 1;
      const path = `${segmentDirectory}/${segmentCount}.pdf`;
      await services.fileStore.writeFile(path, bytes);
      return { title, path, byteCount: bytes.length, pageCount, entryCount };
    },
  };
}
