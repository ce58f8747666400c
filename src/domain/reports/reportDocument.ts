import type { Attachment } from '../attachments';
import type { ChainHead } from '../audit';
import { getInstantDate, type DateRange, type Instant } from '../dates';
import { isEntryType } from '../entries/logEntry';
import { calculateFigures, type FigureTopic } from '../figures/calculateFigures';
import type { Dataset } from '../figures/dataset';
import { groupByLabel, type FigureContext, type TopicFigures } from '../figures/figure';
import type { Formatter } from '../formatter';
import type { PriorVersion } from '../history';
import { collectNames, type Person } from '../people';
import { formatCheckCode } from '../recordCheck/checkCode';
import type { LinkedEntries, Names } from '../recordDefinition';
import type { Settings } from '../settings';
import { abbreviateChildNames } from './childInitials';
import { describeScope, type Fact } from './describeScope';
import { filterDataset, listDatasetEntries, trimRecordedRange } from './filterDataset';
import { buildMoneyTables, type PrintedTable } from './moneyTables';
import { createNameRedactor, type NameOccurrence, type RedactText } from './nameRedaction';
import type { PageLayout } from './pageLayout';
import { describeEntry, type Exhibit, type PrintContext, type PrintedEntry } from './printedEntry';
import type { ReportEntityType, ReportEntry } from './reportEntry';
import { formatCategory, REPORT_DEFINITIONS, type ReportOptions } from './reportOptions';

// The `sourceId` of text that belongs to no record.
const FIRST_PAGE_ID = 'firstPage';

/** One consistent read of the database, and the device's preferences. */
type ReportSource = {
  dataset: Dataset;
  entryIds: Set<string>;
  /** Includes the entries that the user left out one by one. */
  matchingCount: number;
  attachments: Attachment[];
  priorVersions: PriorVersion<ReportEntityType>[];
  linkedEntries: LinkedEntries;
  /** Includes removed children. */
  people: Person[];
  settings: Settings;
  chainHead: ChainHead;
  generatedAt: Instant;
  formatter: Formatter;
  layout: PageLayout;
};

export type FigureGroup = TopicFigures & { topic: FigureTopic; title: string };

export type LocatedOccurrence = NameOccurrence & { location: string };

/** Everything that a report prints. All of its text has had the user's choices applied. */
export type ReportDocument = {
  title: string;
  dateRange: DateRange;
  period: string;
  generatedAt: Instant;
  checkCode: string;
  layout: PageLayout;
  authorName: string;
  caseName: string;
  caseNumber: string;
  familyFacts: Fact[];
  scopeFacts: Fact[];
  figureGroups: FigureGroup[];
  hasMixedEntryTypes: boolean;
  entries: PrintedEntry[];
  tables: PrintedTable[];
  exhibits: Exhibit[];
  /** Empty unless `ReportOptions.usesInitials` is set. Not printed. */
  nameOccurrences: LocatedOccurrence[];
};

function describeEntries(entries: ReportEntry[], source: ReportSource, context: PrintContext): PrintedEntry[] {
  const attachmentsById = new Map(groupByLabel(source.attachments, ({ parentId }) => [parentId]));
  const historyById = new Map(groupByLabel(source.priorVersions, ({ record }) => [record.id]));
  let exhibitCount = 0;
  return entries.map((entry, index) => {
    const { id } = entry.record;
    const exhibits = (attachmentsById.get(id) ?? []).map((attachment) => ({
      number: (exhibitCount += 1),
      entryNumber: index + 1,
      fileName: context.redactText(attachment.fileName, id),
      attachment,
    }));
    return describeEntry({ entry, number: index + 1, exhibits, history: historyById.get(id) ?? [] }, context);
  });
}

function calculateFigureGroup(
  topic: FigureTopic,
  dataset: Dataset,
  context: FigureContext,
  redactText: RedactText,
): FigureGroup {
  const group = calculateFigures(topic, dataset, context);
  // Breakdowns are labeled with options, which the user can write.
  const breakdowns = group.breakdowns.map(({ title, figures }) => ({
    title,
    figures: figures.map((figure) => ({ ...figure, label: redactText(figure.label, FIRST_PAGE_ID) })),
  }));
  return { ...group, topic, breakdowns };
}

/** A parent's label can contain a child's name, as in "Mia's dad". */
function redactNames({ me, coparent, children }: Names, redactText: RedactText): Names {
  return {
    me: redactText(me, FIRST_PAGE_ID),
    coparent: redactText(coparent, FIRST_PAGE_ID),
    children: abbreviateChildNames(children),
  };
}

/** A report that can hold log entries mentions only its own. Any other mentions those that are not left out. */
function filterLinkedEntries({ linkedEntries, entryIds }: ReportSource, options: ReportOptions): LinkedEntries {
  const hasLogEntries = REPORT_DEFINITIONS[options.reportType].entityTypes.some(isEntryType);
  return Object.fromEntries(
    Object.entries(linkedEntries).filter(([id]) =>
      hasLogEntries ? entryIds.has(id) : !options.excludedIds.includes(id),
    ),
  );
}

/** `childId` is set when every entry concerns that child. */
function describeFamily(people: Person[], names: Names, childId: string | null): Fact[] {
  const children = people
    .filter(({ id, role, deletedAt }) => (childId ? id === childId : role === 'child' && deletedAt === null))
    .map(({ id, birthYear }) => `${names.children[id]}${birthYear ? ` (born ${birthYear})` : ''}`);
  return [
    { label: 'Recorded by', value: names.me },
    { label: 'Other parent', value: names.coparent },
    { label: children.length === 1 ? 'Child' : 'Children', value: children.join(', ') },
  ];
}

export function buildReportDocument(source: ReportSource, options: ReportOptions): ReportDocument {
  const { dataset: fullDataset, entryIds, matchingCount, settings, generatedAt, formatter, layout } = source;
  const { reportType, category, usesInitials } = options;
  const { title, entityTypes, figureTopics } = REPORT_DEFINITIONS[reportType];
  const today = getInstantDate(generatedAt);

  const fullNames = collectNames(source.people);
  const redactor = createNameRedactor(fullNames, options.keptNameKeys);
  const redactText: RedactText = usesInitials ? redactor.redactText : (text) => text;
  const names = usesInitials ? redactNames(fullNames, redactText) : fullNames;

  const sortedEntries = listDatasetEntries(fullDataset, entryIds);
  const dateRange = options.dateRange ?? trimRecordedRange(fullDataset.dateRange, sortedEntries, today);
  const filteredDataset = { ...filterDataset(fullDataset, entryIds, options), dateRange };
  const entryNumbersById = new Map(sortedEntries.map(({ record }, index) => [record.id, index + 1]));
  const display = { formatter, names, linkedEntries: filterLinkedEntries(source, options) };
  const context = { ...options, display, redactText, entryNumbersById };
  const categoryName = category && redactText(formatCategory(reportType, category), FIRST_PAGE_ID);
  const scope = {
    options,
    names,
    categoryName,
    entryCount: entryIds.size,
    matchingCount,
    fullDataset,
    filteredDataset,
  };
  const firstPage = {
    caseName: redactText(settings.caseName, FIRST_PAGE_ID),
    caseNumber: redactText(settings.caseNumber, FIRST_PAGE_ID),
    familyFacts: describeFamily(source.people, names, reportType === 'incidents' ? options.childId : null),
    scopeFacts: describeScope(scope),
    figureGroups: figureTopics
      .map((topic) => calculateFigureGroup(topic, filteredDataset, { formatter, names, today }, redactText))
      .filter(({ figures }) => figures.length > 0),
  };
  const entries = describeEntries(sortedEntries, source, context);
  const tables = buildMoneyTables(filteredDataset.ledger, dateRange, today, context);

  function locateOccurrence(occurrence: NameOccurrence): LocatedOccurrence {
    const entryNumber = entryNumbersById.get(occurrence.sourceId);
    const sectionTitle = occurrence.sourceId === FIRST_PAGE_ID ? 'First page' : 'Statement';
    return { ...occurrence, location: entryNumber ? `Entry ${entryNumber}` : sectionTitle };
  }

  return {
    ...firstPage,
    title,
    dateRange,
    period: formatter.formatDateRange(dateRange),
    generatedAt,
    checkCode: formatCheckCode(source.chainHead),
    layout,
    authorName: names.me,
    hasMixedEntryTypes: entityTypes.length > 1,
    entries,
    tables,
    exhibits: entries.flatMap((entry) => entry.exhibits),
    nameOccurrences: Array.from(redactor.occurrences.values(), locateOccurrence),
  };
}
