import type { DateRange } from '../../domain/dates';
import { getCurrentDate } from '../../platform/Clock';
import { TEMPORARY_DIRECTORY } from '../../platform/FileStore';
import type { SharedFile } from '../../platform/ShareSheet';
import type { Services } from '../Services';

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/dataExport`;
const MIME_TYPES = { csv: 'text/csv', ics: 'text/calendar' };

/** `itemCount` is the number of rows or events. */
export type ExportedFile = SharedFile & { format: keyof typeof MIME_TYPES; fileName: string; itemCount: number };

type ExportContent = Pick<ExportedFile, 'format' | 'itemCount'> & {
  subject: string;
  dateRange: DateRange | null;
  text: string;
};

export async function writeExportFile({ fileStore, clock }: Services, content: ExportContent): Promise<ExportedFile> {
  const { format, itemCount, subject, dateRange, text } = content;
  const dates = dateRange ? `${dateRange.startDate} to ${dateRange.endDate}` : getCurrentDate(clock);
  const fileName = `${subject} ${dates}.${format}`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await fileStore.writeFile(path, new TextEncoder().encode(text));
  return { path, mime: MIME_TYPES[format], format, fileName, itemCount };
}

export function deleteExportFiles({ fileStore }: Services): Promise<void> {
  return fileStore.deleteDirectory(EXPORT_DIRECTORY);
}
