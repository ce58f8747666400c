import { countDaysBetween, type DateRange, type LocalDate } from '../dates';
import { INCIDENT_CATEGORIES } from '../options/incidentCategories';
import { getOtherParent, PARENTS, type Parent } from '../people';
import type { Names } from '../recordDefinition';
import { formatCount, formatDuration } from '../text';
import { PARENT_SERIES_STYLES, REMAINDER_SERIES_STYLE } from './chartData';
import type { Dataset } from './dataset';
import {
  buildCountBreakdown,
  buildCountFigure,
  buildFigureChart,
  calculateMedian,
  listFigureItems,
  NO_FIGURES,
  type Figure,
  type FigureContext,
  type FigureItem,
  type TopicFigures,
} from './figure';

const SEVERITY_SERIES = [
  { severity: 3, label: 'Rated serious', tone: 'caution', texture: 'solid' },
  { severity: 2, label: 'Rated moderate', tone: 'caution', texture: 'hatched' },
  { severity: 1, label: 'Rated minor', tone: 'caution', texture: 'outlined' },
] as const;

// The channel on which each parent is the one who replies. The other channels do not record who that was.
const REPLY_CHANNELS = { me: 'messageReceived', coparent: 'messageSent' } as const;

/** The denominator excludes the days after both `today` and the last item. */
function describeDayShare(items: FigureItem[], { startDate, endDate }: DateRange, today: LocalDate): string {
  const dates = [...new Set(items.map(({ date }) => date))];
  const latestDate = dates.reduce((latest, date) => (date > latest ? date : latest), today);
  const isOngoing = latestDate < endDate;
  const dayCount = countDaysBetween(startDate, isOngoing ? latestDate : endDate) + 1;
  return `on ${dates.length} of ${formatCount(dayCount, 'day')}${isOngoing ? ' so far' : ''}`;
}

export function calculateIncidentFigures({ records, dateRange }: Dataset, context: FigureContext): TopicFigures {
  const items = listFigureItems('incident', records.incident);
  if (items.length === 0) return NO_FIGURES;
  const noun = 'logged incident';
  const denominator = { count: items.length, noun };
  const detail = describeDayShare(items, dateRange, context.today);
  const series = SEVERITY_SERIES.map(({ severity, ...appearance }) => ({
    ...appearance,
    items: items.filter(({ record }) => record.severity === severity),
  }));
  return {
    figures: [
      { label: 'Incidents logged', value: String(items.length), detail, fraction: null, items },
      ...series.map((group) => ({ ...buildCountFigure(group.label, group.items, denominator), tone: group.tone })),
    ],
    breakdowns: [
      buildCountBreakdown('Categories', items, noun, ({ category }) => [INCIDENT_CATEGORIES[category].label]),
    ],
    charts: [buildFigureChart({ subject: 'Incidents', series }, dateRange, context)],
  };
}

export function calculateExchangeFigures({ records, dateRange }: Dataset, context: FigureContext): TopicFigures {
  const items = listFigureItems('exchange', records.exchange);
  if (items.length === 0) return NO_FIGURES;
  const denominator = { count: items.length, noun: 'logged exchange' };
  const onTimeItems = items.filter(({ record }) => record.responsibleParent === null);
  const parentGroups = PARENTS.map((parent) => ({
    ...PARENT_SERIES_STYLES[parent],
    name: context.names[parent],
    items: items.filter(({ record }) => record.responsibleParent === parent),
  }));
  const lateFigures = parentGroups.map((group) => {
    const lateItems = group.items.filter(({ record }) => !record.noShow);
    const medianMinutes = calculateMedian(lateItems.map(({ record }) => record.lateMinutes));
    const note = medianMinutes === null ? '' : `median ${formatDuration(medianMinutes)}`;
    return { ...buildCountFigure(`${group.name} late`, lateItems, denominator, note), tone: group.tone };
  });
  const noShowFigures = parentGroups.map((group) => {
    const noShowItems = group.items.filter(({ record }) => record.noShow);
    return { ...buildCountFigure(`${group.name} did not come`, noShowItems, denominator), tone: group.tone };
  });
  const series = [
    ...parentGroups.map(({ name, ...group }) => ({ ...group, label: `${name} late or absent` })),
    { ...REMAINDER_SERIES_STYLE, label: 'On time', items: onTimeItems },
  ];
  return {
    figures: [buildCountFigure('On time', onTimeItems, denominator), ...lateFigures, ...noShowFigures],
    breakdowns: [buildCountBreakdown('Child’s condition', items, denominator.noun, (record) => record.childCondition)],
    charts: [buildFigureChart({ subject: 'Exchanges', series }, dateRange, context)],
  };
}

/** Returns an empty list when no reply by `parent` is logged. */
function buildResponseFigures(parent: Parent, allItems: FigureItem<'communication'>[], names: Names): Figure[] {
  const items = allItems.filter(({ record }) => record.channel === REPLY_CHANNELS[parent]);
  const repliedItems = items.filter(({ record }) => record.responseMinutes !== null);
  const medianMinutes = calculateMedian(repliedItems.map(({ record }) => record.responseMinutes ?? 0));
  if (medianMinutes === null) return [];
  const label = `Median response time of ${names[parent]}`;
  const messages = `${formatCount(items.length, 'message')} from ${names[getOtherParent(parent)]}`;
  const detail = `for ${formatCount(repliedItems.length, 'logged reply', 'logged replies')} to ${messages}`;
  return [{ label, value: formatDuration(medianMinutes), detail, fraction: null, items: repliedItems }];
}

export function calculateCommunicationFigures({ records, dateRange }: Dataset, context: FigureContext): TopicFigures {
  const items = listFigureItems('communication', records.communication);
  if (items.length === 0) return NO_FIGURES;
  const noun = 'logged communication';
  const flaggedItems = items.filter(({ record }) => record.redFlags.length > 0);
  const unflaggedItems = items.filter(({ record }) => record.redFlags.length === 0);
  const ignoredItems = items.filter(({ record }) => record.channel === 'messageIgnored');
  const series = [
    { tone: 'caution', texture: 'solid', label: 'With a red flag', items: flaggedItems } as const,
    { ...REMAINDER_SERIES_STYLE, label: 'No red flag', items: unflaggedItems },
  ];
  return {
    figures: [
      ...PARENTS.flatMap((parent) => buildResponseFigures(parent, items, context.names)),
      buildCountFigure('With a red flag', flaggedItems, { count: items.length, noun }),
      buildCountFigure('Logged as ignored', ignoredItems, { count: items.length, noun }),
    ],
    breakdowns: [
      buildCountBreakdown('Red flags', items, noun, (record) => record.redFlags),
      buildCountBreakdown('Tone', items, noun, (record) => record.tone),
      buildCountBreakdown('Topics', items, noun, (record) => record.topic),
    ],
    charts: [buildFigureChart({ subject: 'Communications', series }, dateRange, context)],
  };
}
