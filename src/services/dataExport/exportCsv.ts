import { selectExportAttachments } from '../../db/queries/attachmentQueries';
import { selectVisibleAttachments } from '../../db/queries/datasetQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import type { DatabaseHandle } from '../../db/Repository';
import type { DateRange } from '../../domain/dates';
import { UserError } from '../../domain/errors';
import { isDatasetType } from '../../domain/figures/dataset';
import type { EntityType, RecordOf } from '../../domain/records';
import { dateRangeSchema, parseInput } from '../../domain/validation';
import { buildCsv } from '../../reports/csv/buildCsv';
import { getProfile } from '../profile';
import type { Services } from '../Services';
import { writeExportFile, type ExportedFile } from './exportFiles';

export const CSV_SUBJECT_LABELS: Record<EntityType, string> = {
  incident: 'Incidents',
  exchange: 'Exchanges',
  note: 'Notes',
  communication: 'Communications',
  dayRecord: 'Schedule days',
  expense: 'Expenses',
  payment: 'Payments',
  courtEvent: 'Court dates',
  supportOrder: 'Support orders',
  attachment: 'Attachments',
  pattern: 'Patterns',
  holidayRule: 'Holidays',
  override: 'Overrides',
  person: 'People',
  customOption: 'Custom options',
};

export type CsvRequest = {
  entityType: EntityType;
  /** Null means all dates. Ignored for a type whose records are not events on a date, such as people and rules. */
  dateRange: DateRange | null;
  /** Notes on court dates can hold legal advice, so they are left out by default. */
  includeCourtNotes?: boolean;
};

async function selectCsvRecords(handle: DatabaseHandle, request: CsvRequest): Promise<RecordOf<EntityType>[]> {
  const { entityType, dateRange, includeCourtNotes } = request;
  if (entityType === 'attachment') return selectVisibleAttachments(handle);
  const records = await selectRecords(handle, entityType, { dateRange, dateOrder: 'ascending' });
  return entityType === 'courtEvent' && !includeCourtNotes
    ? records.map((record) => ({ ...record, notes: '' }))
    : records;
}

/** Writes the undeleted records of one type to a temporary file. Throws UserError when there are none. */
export async function exportCsv(services: Services, request: CsvRequest): Promise<ExportedFile> {
  const { entityType } = request;
  const subject = CSV_SUBJECT_LABELS[entityType];
  const dateRange = isDatasetType(entityType) ? parseInput(dateRangeSchema.nullable(), request.dateRange) : null;
  const { records, attachments } = await services.repository.runQuery(async (handle) => {
    const selected = await selectCsvRecords(handle, { ...request, dateRange });
    const ids = selected.map(({ id }) => id);
    return { records: selected, attachments: await selectExportAttachments(handle, ids) };
  });
  if (records.length === 0) {
    throw new UserError(`No ${entityType} record matches the request`, {
      userMessage: `There are no ${subject.toLowerCase()} ${dateRange ? 'in these dates' : 'yet'}.`,
    });
  }
  const { names } = await getProfile(services);
  const { locale } = services.deviceLocale.getPreferences();
  const text = buildCsv({ entityType, records, attachments, names, locale });
  return writeExportFile(services, { format: 'csv', subject, dateRange, text, itemCount: records.length });
}
