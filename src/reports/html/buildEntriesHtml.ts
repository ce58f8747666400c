import { getFileExtension } from '../../domain/fileNames';
import type { DescribedField } from '../../domain/records';
import type { Exhibit, PrintedEntry } from '../../domain/reports/printedEntry';
import type { ReportDocument } from '../../domain/reports/reportDocument';
import { escapeMarkup } from '../escapeMarkup';
import { buildHtmlDocument, buildInlineText, buildSection } from './htmlDocument';

const CHARACTERS_PER_LINE = 80;
// A shorter entry moves to the next page whole. A longer one would leave too much of a page empty.
const MAX_UNBROKEN_LINE_COUNT = 16;

const HEADER_ROW =
  '<div class="entry-header"><div class="entry-number">No.</div><div class="entry-time">When</div>Entry</div>';

/** Base64 JPEG thumbnails by exhibit number. */
export type Thumbnails = Map<number, string>;

function estimateLineCount({ title, fields, priorVersions, exhibits }: PrintedEntry): number {
  const passages = [...fields, ...priorVersions.flatMap((version) => version.fields)].filter(isPassage);
  const text = [title, ...passages.map(({ value }) => value)].join('\n');
  return text.length / CHARACTERS_PER_LINE + text.split('\n').length + 2 * (exhibits.length + priorVersions.length);
}

function isPassage({ kind }: DescribedField): boolean {
  return kind === 'freeText';
}

function buildPassage({ label, value }: DescribedField): string {
  const tag = value.length > CHARACTERS_PER_LINE * 2 || value.includes('\n') ? 'div' : 'span';
  const text = `<${tag} class="typed">${escapeMarkup(value)}</${tag}>`;
  return `<div class="passage"><span class="label">${escapeMarkup(label)}:</span> ${text}</div>`;
}

function buildFields(fields: DescribedField[]): string {
  const choices = fields
    .filter((field) => !isPassage(field))
    .map(
      ({ label, value }) => `<span><span class="label">${escapeMarkup(label)}:</span> ${buildInlineText(value)}</span>`,
    );
  return `<p class="choices">${choices.join(' ')}</p>${fields.filter(isPassage).map(buildPassage).join('')}`;
}

function buildAttachment({ number, fileName }: Exhibit, thumbnails: Thumbnails): string {
  const thumbnail = thumbnails.get(number);
  const fileType = getFileExtension(fileName).slice(1, 6).toUpperCase() || 'FILE';
  const picture = thumbnail
    ? `<img class="thumbnail" alt="" src="data:image/jpeg;base64,${thumbnail}">`
    : `<div class="thumbnail">${fileType}</div>`;
  return `<div class="attachment">${picture}<p><b>Exhibit ${number}</b><br>${buildInlineText(fileName)}</p></div>`;
}

function buildEntry(entry: PrintedEntry, thumbnails: Thumbnails, showsTypeLabel: boolean): string {
  const { number, date, time, typeLabel, title, recordingNote, editNote } = entry;
  const clockTime = time ? `<br>${escapeMarkup(time.clockTime)} <span class="note">${time.offset}</span>` : '';
  return [
    `<article class="entry${estimateLineCount(entry) > MAX_UNBROKEN_LINE_COUNT ? ' long' : ''}">`,
    `<div class="entry-number">${number}</div><div class="entry-time">${escapeMarkup(date)}${clockTime}</div>`,
    showsTypeLabel ? `<div class="overline">${escapeMarkup(typeLabel)}</div>` : '',
    `<h3><span class="typed">${escapeMarkup(title)}</span></h3>`,
    buildFields(entry.fields),
    ...entry.exhibits.map((exhibit) => buildAttachment(exhibit, thumbnails)),
    `<p class="provenance"><span>${escapeMarkup(recordingNote)}.</span> <span>${escapeMarkup(editNote)}.</span></p>`,
    ...entry.priorVersions.map(
      ({ heading, fields }) =>
        `<div class="version"><p class="note"><b>${escapeMarkup(heading)}</b></p>${buildFields(fields)}</div>`,
    ),
    '</article>',
  ].join('');
}

export function formatEntrySpan(entries: PrintedEntry[]): string {
  const [firstNumber, lastNumber] = [entries[0]?.number, entries.at(-1)?.number];
  return firstNumber === lastNumber ? `Entry ${firstNumber}` : `Entries ${firstNumber} to ${lastNumber}`;
}

/** `entries` are consecutive elements of `report.entries`. */
export function buildEntriesHtml(report: ReportDocument, entries: PrintedEntry[], thumbnails: Thumbnails): string {
  const title =
    formatEntrySpan(entries) + (entries.length < report.entries.length ? ` of ${report.entries.length}` : '');
  const rows = entries.map((entry) => buildEntry(entry, thumbnails, report.hasMixedEntryTypes));
  const note = `Recorded by ${report.authorName}. Oldest first.`;
  return buildHtmlDocument(buildSection(title, note, HEADER_ROW + rows.join('')), report.layout);
}
