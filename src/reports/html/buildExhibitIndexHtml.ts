import { OMISSION_REASONS, type ExhibitOutcome } from '../../domain/reports/exhibitOutcome';
import type { PageLayout } from '../../domain/reports/pageLayout';
import { formatPageSpan } from '../../domain/reports/parts';
import { formatByteCount } from '../../domain/text';
import { buildHtmlDocument, buildInlineText, buildSection, buildTable } from './htmlDocument';

export const EXHIBIT_INDEX_TITLE = 'Index of exhibits';

const NOTE =
  'Each SHA-256 hash is that of the original file, taken when it was attached. Exhibits are copies scaled to the page, without location metadata.';

const COLUMNS = [
  { label: 'Exhibit', className: 'narrow' },
  { label: 'File name and SHA-256', className: 'text' },
  { label: 'Size', className: 'number' },
  { label: 'Entry', className: 'number' },
  { label: 'Page', className: 'number' },
];

/** `firstPageNumber` is that of the first exhibit page. */
export function buildExhibitIndexHtml(exhibits: ExhibitOutcome[], firstPageNumber: number, layout: PageLayout): string {
  let pageNumber = firstPageNumber;
  const rows = exhibits.map(({ number, entryNumber, fileName, attachment, pageCount, omissionReason }) => {
    const pageSpan = omissionReason ? '–' : formatPageSpan(pageNumber, pageCount);
    const omission = omissionReason ? `<p><i>Not shown: ${OMISSION_REASONS[omissionReason]}.</i></p>` : '';
    const file = `${buildInlineText(fileName)}<p class="digest">${buildInlineText(attachment.sha256)}</p>${omission}`;
    pageNumber += pageCount;
    return [`<b>${number}</b>`, file, formatByteCount(attachment.bytes), String(entryNumber), pageSpan];
  });
  return buildHtmlDocument(buildSection(EXHIBIT_INDEX_TITLE, NOTE, buildTable(COLUMNS, rows)), layout);
}
