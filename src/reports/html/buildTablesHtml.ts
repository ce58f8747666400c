import type { PrintedTable } from '../../domain/reports/moneyTables';
import type { PageLayout } from '../../domain/reports/pageLayout';
import { escapeMarkup } from '../escapeMarkup';
import { buildHtmlDocument, buildSection, buildTable } from './htmlDocument';

export function buildTablesHtml(tables: PrintedTable[], layout: PageLayout): string {
  const sections = tables.map(({ title, note, columns, rows, totalRow }) => {
    const table = buildTable(
      columns.map(({ label, kind }) => ({ label, className: kind })),
      rows.map((row) => row.map(escapeMarkup)),
      totalRow.map(escapeMarkup),
    );
    return buildSection(title, note, table);
  });
  return buildHtmlDocument(sections.join(''), layout);
}
