import type { DateRange } from '../dates';
import { getRecordDate } from '../records';
import { compareStrings } from '../text';
import type { Figure, FigureItem, TopicFigures } from './figure';

/** Identifies a figure, or one period of a chart, by values that outlast a recalculation. */
export type FigureSelection =
  | { kind: 'figure'; label: string; breakdownTitle?: string }
  | { kind: 'period'; label: string; chartTitle: string; dateRange: DateRange };

/** `figure` is null for a period, and for a figure that no longer exists. `items` are newest first. */
export function resolveSelection(
  { figures, breakdowns, charts }: TopicFigures,
  selection: FigureSelection,
): { figure: Figure | null; items: FigureItem[] } {
  if (selection.kind === 'period') {
    const { startDate, endDate } = selection.dateRange;
    const chartItems = charts.find(({ title }) => title === selection.chartTitle)?.items ?? [];
    return {
      figure: null,
      items: sortNewestFirst(chartItems.filter(({ date }) => date >= startDate && date <= endDate)),
    };
  }
  const { label, breakdownTitle } = selection;
  const candidates = breakdownTitle ? breakdowns.find(({ title }) => title === breakdownTitle)?.figures : figures;
  const figure = candidates?.find((candidate) => candidate.label === label) ?? null;
  return { figure, items: sortNewestFirst(figure?.items ?? []) };
}

function sortNewestFirst(items: FigureItem[]): FigureItem[] {
  const getWallClock = (item: FigureItem): string =>
    item.type === 'scheduleDay' ? item.date : getRecordDate(item.type, item.record);
  return [...items].sort((first, second) => compareStrings(getWallClock(first), getWallClock(second))).reverse();
}
