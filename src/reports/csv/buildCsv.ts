import { unparse } from 'papaparse';

import type { Attachment } from '../../domain/attachments';
import { getInstantDate, getInstantOffset, getInstantTime } from '../../domain/dates';
import { createFormatter, type Formatter } from '../../domain/formatter';
import { formatDecimalAmount } from '../../domain/money/currency';
import { getLocaleSeparators } from '../../domain/money/numberText';
import type { Names } from '../../domain/recordDefinition';
import { describeRecord, type DescribedField, type EntityType, type RecordOf } from '../../domain/records';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's default pattern does not match a value that contains a line break, or full-width operators.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d$/;
const COMPLETE_DATE_STYLES: Parameters<Formatter['formatDate']>[1][] = ['medium', 'full', 'weekdayMedium'];

type CsvSource<Type extends EntityType> = {
  entityType: Type;
  /** Must not be empty. */
  records: RecordOf<Type>[];
  attachments: Attachment[];
  names: Names;
  locale: string;
};

/** Leaves instants unformatted, for `convertToRow` to split into a time and a UTC offset. */
function createSpreadsheetFormatter(locale: string, decimalSeparator: string): Formatter {
  const formatter = createFormatter({ locale, uses24HourClock: true });
  return {
    ...formatter,
    formatDate: (date, style = 'medium') =>
      COMPLETE_DATE_STYLES.includes(style) ? date : formatter.formatDate(date, style),
    formatTime: (time) => time,
    formatInstant: (instant) => instant,
    formatMoney: (amountMinor, currency) => formatDecimalAmount(amountMinor, currency).replace('.', decimalSeparator),
  };
}

function describeMetadata(record: RecordOf<EntityType>): DescribedField[] {
  const values = {
    Recorded: record.createdAt,
    'Last changed': record.updatedAt === record.createdAt ? '' : record.updatedAt,
    ID: record.id,
    ...('expenseId' in record && { 'Belongs to ID': record.expenseId ?? record.supportOrderId }),
    ...('parentId' in record && { 'Belongs to ID': record.parentId }),
  };
  return Object.entries(values).map(([label, value]) => ({ label, value: value ?? '', kind: 'formatted' }));
}

/**
 * A spreadsheet does not parse a time that has a UTC offset, so the offsets go in a last cell. That cell holds the
 * offset of the first instant, and names each field whose offset differs.
 */
function convertToRow(fields: DescribedField[]): string[] {
  const offsets: string[] = [];
  const cells = fields.map(({ label, value, kind }) => {
    if (kind !== 'formatted' || !INSTANT_PATTERN.test(value)) return value;
    const offset = `UTC${getInstantOffset(value)}`;
    if (offsets.length === 0) offsets.push(offset);
    else if (offset !== offsets[0]) offsets.push(`${label}: ${offset}`);
    return `${getInstantDate(value)} ${getInstantTime(value)}`;
  });
  return [...cells, offsets.join(', ')];
}

/** Where `locale` has a decimal comma, cells are separated by semicolons, as its spreadsheets expect. */
export function buildCsv<Type extends EntityType>(source: CsvSource<Type>): string {
  const { entityType, records, attachments, names, locale } = source;
  const { decimal } = getLocaleSeparators(locale);
  const display = { names, formatter: createSpreadsheetFormatter(locale, decimal) };
  const fileNamesByParent = new Map<string, string[]>();
  for (const { parentId, fileName } of attachments) {
    fileNamesByParent.set(parentId, [...(fileNamesByParent.get(parentId) ?? []), fileName]);
  }

  const rows: string[][] = [];
  for (const record of records) {
    const fields: DescribedField[] = [
      ...describeRecord(entityType, record, display),
      { label: 'Attachments', kind: 'freeText', value: fileNamesByParent.get(record.id)?.join('\n') ?? '' },
      ...describeMetadata(record),
    ];
    if (rows.length === 0) rows.push([...fields.map(({ label }) => label), 'UTC offset']);
    rows.push(convertToRow(fields));
  }
  const delimiter = decimal === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + unparse(rows, { delimiter, quotes: true, escapeFormulae: FORMULA_START });
}
