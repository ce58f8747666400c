import type { PageLayout } from '../../domain/reports/pageLayout';
import { escapeMarkup } from '../escapeMarkup';
import { REPORT_STYLES } from './reportStyles';

// The renderer can load nothing, and run nothing, that the document itself does not contain.
const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export function buildHtmlDocument(body: string, { margins }: PageLayout): string {
  const pageRule = `@page { margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt; }`;
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${pageRule}${REPORT_STYLES}</style></head><body>${body}</body></html>`;
}

/** Escapes `text`, and keeps its writing direction from reordering the text around it. */
export function buildInlineText(text: string): string {
  return `<bdi>${escapeMarkup(text)}</bdi>`;
}

export function buildSection(title: string, note: string, contentHtml: string): string {
  return `<section><h2>${escapeMarkup(title)}</h2><p class="note">${escapeMarkup(note)}</p>${contentHtml}</section>`;
}

type Column = { label: string; className: string };

/** Each cell of `rows` and `totalRow` is HTML. */
export function buildTable(columns: Column[], rows: string[][], totalRow?: string[]): string {
  const buildCells = (cells: string[]): string =>
    cells.map((cell, index) => `<td class="${columns[index]?.className}">${cell}</td>`).join('');
  const header = columns.map(({ label, className }) => `<th class="${className}">${escapeMarkup(label)}</th>`).join('');
  const body = rows.map((row) => `<tr>${buildCells(row)}</tr>`).join('');
  const total = totalRow ? `<tr class="total">${buildCells(totalRow)}</tr>` : '';
  return `<table class="zebra"><thead><tr>${header}</tr></thead><tbody>${body}${total}</tbody></table>`;
}
