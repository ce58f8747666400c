import { UserError } from '../../domain/errors';
import { splitIntoBatches } from '../../domain/reports/entryBatches';
import type { ExhibitOutcome } from '../../domain/reports/exhibitOutcome';
import { countPages, isSegmentTooLarge } from '../../domain/reports/parts';
import type { PrintedEntry } from '../../domain/reports/printedEntry';
import { buildEntriesHtml, formatEntrySpan, type Thumbnails } from '../../reports/html/buildEntriesHtml';
import { buildExhibitIndexHtml, EXHIBIT_INDEX_TITLE } from '../../reports/html/buildExhibitIndexHtml';
import { buildFirstPageHtml } from '../../reports/html/buildFirstPageHtml';
import { buildTablesHtml } from '../../reports/html/buildTablesHtml';
import { countPdfPages, encodeToBase64, type PdfContent } from '../../reports/pdf/pdfCanvas';
import { renderHtml } from './renderHtml';
import { WORK_UNITS, type ReportJob, type Segment } from './reportJob';

const TABLES_TITLE = 'Statements';

async function renderContent({ services, report, control }: ReportJob, html: string): Promise<PdfContent> {
  const bytes = await renderHtml(services.pdfRenderer, html, report.layout, control);
  const pageCount = await countPdfPages(bytes);
  if (pageCount === 0) throw new Error('renderPdf returned a document with 0 pages');
  return { bytes, pageCount };
}

function storeTextSegment(job: ReportJob, title: string, content: PdfContent, entryCount = 0): Promise<Segment> {
  if (!isSegmentTooLarge(content)) return job.storeSegment(title, content, entryCount);
  throw new UserError(`Segment "${title}" (${content.bytes.length} bytes) does not fit in one part`, {
    userMessage: `“${title}” doesn’t fit in a file of 25 MB. Choose fewer dates or entries.`,
  });
}

async function readThumbnails({ services: { fileStore } }: ReportJob, entries: PrintedEntry[]): Promise<Thumbnails> {
  const thumbnails: Thumbnails = new Map();
  for (const { number, attachment } of entries.flatMap((entry) => entry.exhibits)) {
    const path = attachment.thumbnailUri;
    if (path && (await fileStore.getFileSize(path)))
      thumbnails.set(number, encodeToBase64(await fileStore.readFile(path)));
  }
  return thumbnails;
}

/** The size of the renderer's output is known only afterwards, so a batch that is too large is rendered in halves. */
async function renderEntryBatch(job: ReportJob, entries: PrintedEntry[]): Promise<Segment[]> {
  const content = await renderContent(job, buildEntriesHtml(job.report, entries, await readThumbnails(job, entries)));
  if (entries.length === 1 || !isSegmentTooLarge(content))
    return [await storeTextSegment(job, formatEntrySpan(entries), content, entries.length)];
  const middleIndex = Math.ceil(entries.length / 2);
  return [
    ...(await renderEntryBatch(job, entries.slice(0, middleIndex))),
    ...(await renderEntryBatch(job, entries.slice(middleIndex))),
  ];
}

/** The page numbers that a section prints depend on its own length, so a wrong assumption takes a second render. */
async function renderWithOwnPageCount(
  job: ReportJob,
  buildHtml: (pageCount: number) => string,
  assumedPageCount: number,
): Promise<PdfContent> {
  const content = await renderContent(job, buildHtml(assumedPageCount));
  return content.pageCount === assumedPageCount ? content : renderContent(job, buildHtml(content.pageCount));
}

/** Returns the first page, the entries, the statements and the index of exhibits, in that order. */
export async function renderTextSegments(job: ReportJob, exhibits: ExhibitOutcome[]): Promise<Segment[]> {
  const { report } = job;
  const entrySegments: Segment[] = [];
  for (const batch of splitIntoBatches(report.entries)) {
    job.startStep(`Laying out ${formatEntrySpan(batch).toLowerCase()}`, batch.length * WORK_UNITS.entry);
    entrySegments.push(...(await renderEntryBatch(job, batch)));
  }

  job.startStep('Adding up the figures', WORK_UNITS.section);
  const tables = report.tables.length > 0 && (await renderContent(job, buildTablesHtml(report.tables, report.layout)));
  const tableSegments = tables ? [await storeTextSegment(job, TABLES_TITLE, tables)] : [];

  job.startStep('Writing the first page', WORK_UNITS.section);
  const bodyPageCount = countPages([...entrySegments, ...tableSegments]);
  const renderIndex = (overviewPageCount: number, assumedPageCount: number): Promise<PdfContent> =>
    renderWithOwnPageCount(
      job,
      (pageCount) => buildExhibitIndexHtml(exhibits, overviewPageCount + bodyPageCount + pageCount + 1, report.layout),
      assumedPageCount,
    );
  let index = exhibits.length > 0 ? await renderIndex(1, 1) : null;
  const sections = [
    { title: 'Entries', pageCount: countPages(entrySegments) },
    { title: TABLES_TITLE, pageCount: countPages(tableSegments) },
    { title: EXHIBIT_INDEX_TITLE, pageCount: index?.pageCount ?? 0 },
    { title: 'Exhibits', pageCount: countPages(exhibits) },
  ].filter(({ pageCount }) => pageCount > 0);
  const overview = await renderWithOwnPageCount(
    job,
    (pageCount) => buildFirstPageHtml(report, sections, pageCount + 1),
    1,
  );
  if (index && overview.pageCount > 1) index = await renderIndex(overview.pageCount, index.pageCount);

  return [
    await storeTextSegment(job, 'Overview', overview),
    ...entrySegments,
    ...tableSegments,
    ...(index ? [await storeTextSegment(job, EXHIBIT_INDEX_TITLE, index)] : []),
  ];
}
