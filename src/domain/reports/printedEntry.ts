import type { Attachment } from '../attachments';
import { getInstantOffset, getInstantTime, type Instant } from '../dates';
import { describeExchangeOutcome } from '../entries/exchange';
import { isEntryType } from '../entries/logEntry';
import { describeRecordingDelay, diffPriorVersion, type PriorVersion } from '../history';
import type { DisplayContext } from '../recordDefinition';
import { describeRecord, getRecordDefinition, type DescribedField } from '../records';
import type { RedactText } from './nameRedaction';
import { getEntryTime, type ReportEntityType, type ReportEntry } from './reportEntry';

// The fields that an entry's heading states in other words.
const HEADING_LABELS: Partial<Record<ReportEntityType, string[]>> = {
  exchange: ['Type', 'Outcome', 'Minutes late', 'Parent late or absent'],
  dayRecord: ['Status'],
  payment: ['For'],
};

/** `fileName` is the name to print, which can differ from `attachment.fileName`. */
export type Exhibit = { number: number; entryNumber: number; fileName: string; attachment: Attachment };

type PrintedVersion = { heading: string; fields: DescribedField[] };

/** One entry as text that is ready to print. */
export type PrintedEntry = {
  number: number;
  recordId: string;
  typeLabel: string;
  title: string;
  date: string;
  /** The time and the UTC offset, or null for a record that has only a date. */
  time: { clockTime: string; offset: string } | null;
  fields: DescribedField[];
  exhibits: Exhibit[];
  recordingNote: string;
  editNote: string;
  /** Newest first. */
  priorVersions: PrintedVersion[];
};

type EntrySource = {
  entry: ReportEntry;
  number: number;
  exhibits: Exhibit[];
  history: PriorVersion<ReportEntityType>[];
};

export type PrintContext = {
  display: DisplayContext;
  redactText: RedactText;
  entryNumbersById: Map<string | null, number>;
  includesPriorVersions: boolean;
  includesCourtNotes: boolean;
};

export function getEntryTypeLabel(entityType: ReportEntityType): string {
  return entityType === 'dayRecord' ? 'Schedule deviation' : getRecordDefinition(entityType).typeLabel;
}

export function getEntryTitle({ entityType, record }: ReportEntry, { names }: DisplayContext): string {
  const title = getRecordDefinition(entityType).getTitle(record);
  return entityType === 'exchange' ? `${title}: ${describeExchangeOutcome(record, names)}` : title;
}

/** Blanks what is private or has no meaning outside the app. */
function clearUnprintedFields({ entityType, record }: ReportEntry, context: PrintContext): ReportEntry['record'] {
  if (entityType === 'dayRecord' && !context.display.linkedEntries?.[record.linkedEntryId ?? ''])
    return { ...record, linkedEntryId: null };
  if (entityType !== 'courtEvent') return record;
  return { ...record, reminderOffsetsMin: [], notes: context.includesCourtNotes ? record.notes : '' };
}

// A formatted field takes its names from `display`. Redacting it would also replace the month in a date for a child
// named May.
function describeFields(entry: ReportEntry, context: PrintContext): DescribedField[] {
  return describeRecord(entry.entityType, clearUnprintedFields(entry, context), context.display)
    .filter(({ value }) => value !== '')
    .map((field) =>
      field.kind === 'formatted' ? field : { ...field, value: context.redactText(field.value, entry.record.id) },
    );
}

function describeRelatedEntry({ entityType, record }: ReportEntry, context: PrintContext): DescribedField[] {
  if (entityType !== 'dayRecord' && entityType !== 'payment') return [];
  const entryNumber = context.entryNumbersById.get(entityType === 'payment' ? record.expenseId : record.linkedEntryId);
  return entryNumber ? [{ label: 'See also', kind: 'formatted', value: `Entry ${entryNumber}` }] : [];
}

/** Explains why a payment is smaller than its proof, which is attached to the first payment of the transfer. */
function describeTransfer({ entityType, record }: ReportEntry, context: PrintContext): DescribedField[] {
  if (entityType !== 'payment' || record.transferId === null) return [];
  const entryNumber = record.transferId !== record.id && context.entryNumbersById.get(record.transferId);
  const value = entryNumber ? `The same transfer as entry ${entryNumber}` : 'One transfer for several expenses';
  return [{ label: 'Part of', kind: 'formatted', value }];
}

/** A day record can begin as a reassignment, days before it happens. Its entry begins with its first confirmation. */
function getEntryOrigin({ entry, history }: EntrySource): Pick<EntrySource, 'history'> & { recordedAt: Instant } {
  const versionCount = history.findLastIndex(({ record }) => !('confirmedAt' in record) || record.confirmedAt) + 1;
  return {
    recordedAt: history[versionCount]?.editedAt ?? entry.record.createdAt,
    history: history.slice(0, versionCount),
  };
}

/** Returns the saves that changed a field or an attachment. An undone deletion, for example, is not an edit. */
function listEdits(
  { entry, exhibits, history }: EntrySource,
  { display }: PrintContext,
): { version: PriorVersion<ReportEntityType>; changedLabels: string[] }[] {
  const detail = { record: entry.record, attachments: exhibits.map(({ attachment }) => attachment), history };
  return history.flatMap((version, index) => {
    const { fields, addedAttachments, removedAttachments } = diffPriorVersion(entry.entityType, detail, index, display);
    const changedLabels = fields.filter(({ nextValue }) => nextValue !== null).map(({ label }) => label);
    if (addedAttachments.length + removedAttachments.length > 0) changedLabels.push('Attachments');
    return changedLabels.length > 0 ? { version, changedLabels } : [];
  });
}

function describePriorVersion(
  entityType: ReportEntityType,
  { version, changedLabels }: ReturnType<typeof listEdits>[number],
  context: PrintContext,
): PrintedVersion {
  const { record, attachments, editedAt } = version;
  const fields = describeFields({ entityType, record } as ReportEntry, context);
  const fileNames = attachments.map(({ fileName }) => context.redactText(fileName, record.id));
  if (fileNames.length > 0) fields.push({ label: 'Attachments', kind: 'freeText', value: fileNames.join(', ') });
  const editTime = context.display.formatter.formatInstant(editedAt);
  return { heading: `Version replaced on ${editTime}. Changed: ${changedLabels.join(', ')}`, fields };
}

export function describeEntry(source: EntrySource, context: PrintContext): PrintedEntry {
  const { entry, number, exhibits } = source;
  const { entityType, record } = entry;
  const { formatter } = context.display;
  const { date, instant } = getEntryTime(entry);
  const title = context.redactText(getEntryTitle(entry, context.display), record.id);
  const printedDate = formatter.formatDate(date, 'weekdayMedium');
  const { recordedAt, history } = getEntryOrigin(source);
  const recordingTime = formatter.formatInstant(recordedAt);
  const delay = isEntryType(entityType) ? `, ${describeRecordingDelay(entityType, record).toLowerCase()}` : '';

  // The heading shows the title and the date, so the first field that repeats each is dropped. An exchange keeps its
  // scheduled time, which is read beside the actual time.
  const fields = describeFields(entry, context).filter(({ label }) => !HEADING_LABELS[entityType]?.includes(label));
  const dateValues = instant
    ? [formatter.formatInstant(instant)]
    : [printedDate, formatter.formatDate(date), recordingTime];
  const headingValues = entityType === 'exchange' ? [] : [title, ...dateValues];
  const repeatedFields = headingValues.map((value) => fields.find((field) => field.value === value));

  const edits = listEdits({ ...source, history }, context);
  const lastEditTime = edits[0] && formatter.formatInstant(edits[0].version.editedAt);
  return {
    number,
    recordId: record.id,
    typeLabel: getEntryTypeLabel(entityType),
    title,
    date: printedDate,
    time:
      instant === null
        ? null
        : { clockTime: formatter.formatTime(getInstantTime(instant)), offset: `UTC${getInstantOffset(instant)}` },
    fields: [
      ...fields.filter((field) => !repeatedFields.includes(field)),
      ...describeTransfer(entry, context),
      ...describeRelatedEntry(entry, context),
    ],
    exhibits,
    recordingNote: `Recorded ${recordingTime}${delay}`,
    editNote: lastEditTime
      ? `Edited ${edits.length === 1 ? 'once, on' : `${edits.length} times, last on`} ${lastEditTime}`
      : 'Not edited',
    priorVersions: context.includesPriorVersions
      ? edits.map((edit) => describePriorVersion(entityType, edit, context))
      : [],
  };
}
