import {
  addDaysToDate,
  countDaysBetween,
  createLocalDate,
  getMonthRange,
  splitLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { Formatter } from '../formatter';

export type ChartPeriod = DateRange & {
  /** Names the period in full, for tables and headings. */
  label: string;
  /** The two lines below the bar. The second is drawn only where it changes. */
  axisLabels: [string, string];
};

type PeriodUnit = {
  /** The longest range that this unit divides into at most 19 periods. */
  maxDayCount: number;
  getEndDate(startDate: LocalDate): LocalDate;
  formatAxisLabels(startDate: LocalDate, formatter: Formatter): [string, string];
};

function getQuarter(date: LocalDate): number {
  return Math.ceil(splitLocalDate(date).month / 3);
}

const PERIOD_UNITS = {
  week: {
    maxDayCount: 98,
    getEndDate: (date) => addDaysToDate(date, 6),
    formatAxisLabels: (date, { formatDate }) => [String(splitLocalDate(date).day), formatDate(date, 'shortMonth')],
  },
  month: {
    maxDayCount: 540,
    getEndDate: (date) => getMonthRange(date).endDate,
    formatAxisLabels: (date, { formatDate }) => [formatDate(date, 'shortMonth'), date.slice(0, 4)],
  },
  quarter: {
    maxDayCount: 1461,
    getEndDate: (date) => getMonthRange(createLocalDate(splitLocalDate(date).year, getQuarter(date) * 3, 1)).endDate,
    formatAxisLabels: (date) => [`Q${getQuarter(date)}`, date.slice(0, 4)],
  },
  year: {
    maxDayCount: Infinity,
    getEndDate: (date) => createLocalDate(splitLocalDate(date).year, 12, 31),
    formatAxisLabels: (date) => [date.slice(0, 4), ''],
  },
} satisfies Record<string, PeriodUnit>;

type PeriodUnitName = keyof typeof PERIOD_UNITS;

export function choosePeriodUnit({ startDate, endDate }: DateRange): PeriodUnitName {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const unitNames = Object.keys(PERIOD_UNITS) as PeriodUnitName[];
  return unitNames.find((name) => dayCount <= PERIOD_UNITS[name].maxDayCount) ?? 'year';
}

/** Divides `range` into consecutive periods. Weeks start on `range.startDate`; the other units follow the calendar. */
export function listChartPeriods(
  range: DateRange,
  formatter: Formatter,
  unitName: PeriodUnitName = choosePeriodUnit(range),
): ChartPeriod[] {
  const unit: PeriodUnit = PERIOD_UNITS[unitName];
  const periods: ChartPeriod[] = [];
  for (let startDate = range.startDate; startDate <= range.endDate;) {
    const unitEndDate = unit.getEndDate(startDate);
    const endDate = unitEndDate < range.endDate ? unitEndDate : range.endDate;
    const isWholeMonth = unitName === 'month' && startDate.endsWith('-01') && endDate === unitEndDate;
    const label = isWholeMonth
      ? formatter.formatDate(startDate, 'monthYear')
      : formatter.formatDateRange({ startDate, endDate });
    periods.push({ startDate, endDate, label, axisLabels: unit.formatAxisLabels(startDate, formatter) });
    startDate = addDaysToDate(endDate, 1);
  }
  return periods;
}

/** Returns one total per period. `date` is a LocalDate or an Instant; a point outside `periods` is ignored. */
export function sumByPeriod(periods: ChartPeriod[], points: { date: string; value: number }[]): number[] {
  const totals = periods.map(() => 0);
  for (const point of points) {
    const date = point.date.slice(0, 10);
    const index = periods.findIndex(({ startDate, endDate }) => date <= endDate && date >= startDate);
    if (index !== -1) totals[index] = (totals[index] ?? 0) + point.value;
  }
  return totals;
}
