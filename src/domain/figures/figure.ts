import type { DateRange, LocalDate } from '../dates';
import type { DisplayContext } from '../recordDefinition';
import { getRecordDate, type RecordOf } from '../records';
import type { ScheduleDay } from '../schedule';
import type { BarChartData, SeriesStyle } from './chartData';
import { choosePeriodUnit, listChartPeriods, sumByPeriod } from './chartPeriods';

type ItemRecordType = 'incident' | 'exchange' | 'communication' | 'expense' | 'payment' | 'supportOrder';
type ItemRecords = { [Type in ItemRecordType]: RecordOf<Type> } & { scheduleDay: ScheduleDay };

/** One of the records or days that a figure is calculated from. */
export type FigureItem<Type extends keyof ItemRecords = keyof ItemRecords> = {
  [Key in Type]: {
    type: Key;
    date: LocalDate;
    record: ItemRecords[Key];
    /** In a balance or arrears, the amount that is owed for this record. */
    owedMinor?: number;
  };
}[Type];

/** Reads as "`label`: `value` `detail`", e.g. "Jordan late: 9 of 31 logged exchanges, median 22 minutes". */
export type Figure = {
  label: string;
  value: string;
  detail: string;
  /** The numerator's share of the denominator, from 0 to 1. Null when the figure is not a share. */
  fraction: number | null;
  /** The tone of the chart series that holds the same items. */
  tone?: SeriesStyle['tone'];
  items: FigureItem[];
};

export type Breakdown = { title: string; figures: Figure[] };

export type FigureChart = BarChartData & { items: FigureItem[] };

/** Labels are unique within `figures` and within each breakdown. */
export type TopicFigures = { figures: Figure[]; breakdowns: Breakdown[]; charts: FigureChart[] };

export type FigureContext = DisplayContext & { today: LocalDate };

export const NO_FIGURES: TopicFigures = { figures: [], breakdowns: [], charts: [] };

export function listFigureItems<Type extends ItemRecordType>(
  type: Type,
  records: RecordOf<Type>[],
): FigureItem<Type>[] {
  return records.map(
    (record) => ({ type, date: getRecordDate(type, record).slice(0, 10), record }) as FigureItem<Type>,
  );
}

/** Returns the median rounded half up to an integer, or null when `values` is empty. */
export function calculateMedian(values: number[]): number | null {
  if (values.length === 0) return null;
  const sorted = Float64Array.from(values).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middleIndex)] ?? 0) + (sorted[Math.ceil(middleIndex)] ?? 0)) / 2);
}

/** `noun` is singular and takes a regular plural. */
type Denominator = { count: number; noun: string };

export function buildCountFigure(label: string, items: FigureItem[], { count, noun }: Denominator, note = ''): Figure {
  return {
    label,
    value: `${items.length} of ${count}`,
    detail: `${noun}${count === 1 ? '' : 's'}${note && `, ${note}`}`,
    fraction: count === 0 ? null : items.length / count,
    items,
  };
}

/** Returns each label with its items, the largest group first. An item can have any number of labels. */
export function groupByLabel<Item>(items: Item[], getLabels: (item: Item) => string[]): [string, Item[]][] {
  const itemsByLabel = new Map<string, Item[]>();
  for (const item of items) {
    for (const label of getLabels(item)) {
      const group = itemsByLabel.get(label);
      if (!group) itemsByLabel.set(label, [item]);
      else if (group.at(-1) !== item) group.push(item);
    }
  }
  return [...itemsByLabel].sort(([, first], [, second]) => second.length - first.length);
}

export function buildCountBreakdown<Item extends FigureItem>(
  title: string,
  items: Item[],
  noun: string,
  getLabels: (record: Item['record']) => string[],
): Breakdown {
  const figures = groupByLabel(items, (item) => getLabels(item.record)).map(([label, group]) =>
    buildCountFigure(label, group, { count: items.length, noun }),
  );
  return { title, figures };
}

type ChartSource<Item> = Pick<BarChartData, 'formatValue'> & {
  subject: string;
  series: (SeriesStyle & { label: string; items: Item[] })[];
  /** Defaults to 1, which counts the items. */
  getValue?(item: Item): number;
};

export function buildFigureChart<Item extends FigureItem>(
  { subject, series, getValue = () => 1, formatValue }: ChartSource<Item>,
  dateRange: DateRange,
  { formatter }: DisplayContext,
): FigureChart {
  const periods = listChartPeriods(dateRange, formatter);
  return {
    title: `${subject} by ${choosePeriodUnit(dateRange)}`,
    layout: 'stacked',
    periods,
    series: series.map(({ items, ...appearance }) => {
      const points = items.map((item) => ({ date: item.date, value: getValue(item) }));
      return { ...appearance, values: sumByPeriod(periods, points) };
    }),
    formatValue,
    items: series.flatMap(({ items }) => items),
  };
}
