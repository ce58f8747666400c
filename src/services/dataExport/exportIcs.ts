import { z } from 'zod';

import { selectDataset } from '../../db/queries/datasetQueries';
import { UserError } from '../../domain/errors';
import { createKeySchema, dateRangeSchema, parseInput } from '../../domain/validation';
import { getCurrentInstant } from '../../platform/Clock';
import { buildIcs } from '../../reports/ics/buildIcs';
import { getProfile } from '../profile';
import type { Services } from '../Services';
import { writeExportFile, type ExportedFile } from './exportFiles';

export const ICS_CONTENT_LABELS = { dayRecord: 'Schedule', courtEvent: 'Court dates' };

const icsRequestSchema = z.object({
  contents: z.array(createKeySchema(ICS_CONTENT_LABELS)).min(1, 'Choose the schedule, court dates or both.'),
  dateRange: dateRangeSchema,
});

export type IcsRequest = z.input<typeof icsRequestSchema>;

/** Writes a calendar to a temporary file. Throws UserError when it would have no events. */
export async function exportIcs(services: Services, request: IcsRequest): Promise<ExportedFile> {
  const { contents, dateRange } = parseInput(icsRequestSchema, request);
  const dataset = await services.repository.runQuery((handle) => selectDataset(handle, dateRange, contents));
  const { names, people } = await getProfile(services);
  const uidNamespace = people.find(({ role }) => role === 'me')?.id ?? '';
  const { text, eventCount } = buildIcs(dataset, { names, uidNamespace, now: getCurrentInstant(services.clock) });
  if (eventCount === 0) {
    throw new UserError(`No event of contents (${contents.join(', ')}) is in dateRange`, {
      userMessage: 'There is nothing to put in a calendar for these dates.',
    });
  }
  return writeExportFile(services, { format: 'ics', subject: 'Calendar', dateRange, text, itemCount: eventCount });
}
