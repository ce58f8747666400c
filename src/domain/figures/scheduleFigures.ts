import { PARENTS, type Parent } from '../people';
import {
  calculatePercentages,
  getActualParent,
  resolveScheduleDays,
  sumParentingTime,
  type ScheduleDay,
} from '../schedule';
import { PARENT_SERIES_STYLES, REMAINDER_SERIES_STYLE } from './chartData';
import type { Dataset } from './dataset';
import {
  buildCountBreakdown,
  buildCountFigure,
  buildFigureChart,
  NO_FIGURES,
  type FigureContext,
  type FigureItem,
  type TopicFigures,
} from './figure';

type DayItem = FigureItem<'scheduleDay'>;

function filterDays(items: DayItem[], isIncluded: (day: ScheduleDay) => boolean): DayItem[] {
  return items.filter((item) => isIncluded(item.record));
}

export function calculateScheduleFigures(dataset: Dataset, context: FigureContext): TopicFigures {
  const { schedule, records, dateRange } = dataset;
  const { names, today } = context;
  const days = resolveScheduleDays(schedule, dateRange.startDate, dateRange.endDate).filter(({ parent }) => parent);
  if (days.length === 0) return NO_FIGURES;

  const totals = sumParentingTime(days, today);
  const items = days.map((day): DayItem => ({ type: 'scheduleDay', date: day.date, record: day }));
  const confirmedItems = filterDays(items, ({ status }) => status !== 'unconfirmed');
  const unconfirmedItems = filterDays(items, ({ status, date }) => status === 'unconfirmed' && date < today);
  const includedDates = new Set(records.dayRecord.map(({ date }) => date));
  const deviationItems = filterDays(items, ({ status, date }) => status === 'deviation' && includedDates.has(date));
  const listActualNights = (parent: Parent): DayItem[] =>
    filterDays(confirmedItems, (day) => getActualParent(day) === parent);

  const plannedFigures = PARENTS.map((parent) => {
    const plannedItems = filterDays(items, (day) => day.parent === parent);
    const futureCount = filterDays(plannedItems, ({ date }) => date > today).length;
    return {
      ...buildCountFigure(
        `Planned overnights with ${names[parent]}`,
        plannedItems,
        { count: items.length, noun: 'scheduled night' },
        `${calculatePercentages(totals.plannedOvernights)?.[parent]}%${futureCount > 0 ? ` (${futureCount} still to come)` : ''}`,
      ),
      tone: PARENT_SERIES_STYLES[parent].tone,
    };
  });
  const actualFigures = PARENTS.map((parent) => ({
    ...buildCountFigure(
      `Actual overnights with ${names[parent]}`,
      listActualNights(parent),
      { count: confirmedItems.length, noun: 'confirmed night' },
      `${calculatePercentages(totals.actualOvernights)?.[parent]}% (${totals.confirmedPlannedOvernights[parent]} planned)`,
    ),
    tone: PARENT_SERIES_STYLES[parent].tone,
  }));
  const deviationFigure = buildCountFigure('Deviations', deviationItems, {
    count: confirmedItems.length,
    noun: 'confirmed day',
  });
  const pastDays = { count: confirmedItems.length + unconfirmedItems.length, noun: 'past scheduled day' };

  const deviationSeries = PARENTS.map((parent) => ({
    ...PARENT_SERIES_STYLES[parent],
    label: `Night planned with ${names[parent]}`,
    items: filterDays(deviationItems, (day) => day.parent === parent),
  }));
  const overnightSeries = [
    ...PARENTS.map((parent) => ({
      ...PARENT_SERIES_STYLES[parent],
      label: names[parent],
      items: listActualNights(parent),
    })),
    { ...REMAINDER_SERIES_STYLE, label: 'Not confirmed', items: unconfirmedItems },
  ];

  return {
    figures: [
      ...plannedFigures,
      ...(confirmedItems.length > 0 ? [...actualFigures, deviationFigure] : []),
      ...(pastDays.count > 0 ? [buildCountFigure('Not confirmed', unconfirmedItems, pastDays)] : []),
    ],
    breakdowns: [
      buildCountBreakdown('Deviation types', deviationItems, 'deviation', (day) => [day.record?.deviationType ?? '']),
    ],
    charts: [
      buildFigureChart({ subject: 'Actual overnights', series: overnightSeries }, dateRange, context),
      buildFigureChart({ subject: 'Deviations', series: deviationSeries }, dateRange, context),
    ],
  };
}
