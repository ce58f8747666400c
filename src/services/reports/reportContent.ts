import { selectExportAttachments } from '../../db/queries/attachmentQueries';
import { selectChainHead } from '../../db/queries/auditQueries';
import { selectDataset, selectRecordedRange } from '../../db/queries/datasetQueries';
import { selectPriorVersions } from '../../db/queries/historyQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import { countReportEntries, selectReportEntryIds } from '../../db/queries/reportQueries';
import { selectLinkedEntries } from '../../db/queries/scheduleQueries';
import { selectSettings } from '../../db/queries/settingsQueries';
import { getInstantDate } from '../../domain/dates';
import { createFormatter } from '../../domain/formatter';
import { getPageLayout } from '../../domain/reports/pageLayout';
import { buildReportDocument, type LocatedOccurrence, type ReportDocument } from '../../domain/reports/reportDocument';
import { REPORT_DEFINITIONS, type ReportOptions } from '../../domain/reports/reportOptions';
import { dateRangeSchema, parseInput } from '../../domain/validation';
import { getCurrentInstant } from '../../platform/Clock';
import type { Services } from '../Services';

/** Reads everything in one operation, so the check code describes exactly the records that are printed. */
export async function loadReportDocument(
  { repository, clock, deviceLocale }: Services,
  options: ReportOptions,
): Promise<ReportDocument> {
  const { entityTypes } = REPORT_DEFINITIONS[options.reportType];
  const datasetTypes = entityTypes.filter((entityType) => entityType !== 'supportOrder');
  const generatedAt = getCurrentInstant(clock);

  const records = await repository.runQuery(async (handle) => {
    const dateRange = options.dateRange
      ? parseInput(dateRangeSchema, options.dateRange)
      : await selectRecordedRange(handle, getInstantDate(generatedAt), datasetTypes);
    const entryIds = await selectReportEntryIds(handle, options, options.excludedIds);
    const versionLists = [];
    for (const entityType of entityTypes) versionLists.push(await selectPriorVersions(handle, entityType, entryIds));
    const dataset = await selectDataset(handle, dateRange, datasetTypes);
    const priorVersions = versionLists.flat();
    const linkingRecords = [...dataset.records.dayRecord, ...priorVersions.map(({ record }) => record)];
    return {
      dataset,
      entryIds: new Set(entryIds),
      matchingCount: await countReportEntries(handle, options, []),
      attachments: await selectExportAttachments(handle, entryIds),
      priorVersions,
      linkedEntries: await selectLinkedEntries(handle, linkingRecords),
      people: await selectRecords(handle, 'person', { includeDeleted: true }),
      settings: await selectSettings(handle),
      chainHead: await selectChainHead(handle),
    };
  });

  const preferences = deviceLocale.getPreferences();
  const layout = getPageLayout(preferences.regionCode);
  return buildReportDocument({ ...records, generatedAt, layout, formatter: createFormatter(preferences) }, options);
}

/** Returns every child's name in the report's text, in print order. */
export async function listNameOccurrences(services: Services, options: ReportOptions): Promise<LocatedOccurrence[]> {
  return (await loadReportDocument(services, options)).nameOccurrences;
}
