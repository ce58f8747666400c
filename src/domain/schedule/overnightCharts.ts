import type { DateRange } from '../dates';
import {
  PARENT_SERIES_STYLES,
  REMAINDER_SERIES_STYLE,
  type BarChartData,
  type ChartSeries,
} from '../figures/chartData';
import { choosePeriodUnit, listChartPeriods, sumByPeriod } from '../figures/chartPeriods';
import { PARENTS } from '../people';
import type { DisplayContext } from '../recordDefinition';
import { sumCounts, type ParentingTime, type ParentingTimeTotals } from './parentingTime';

/** Returns the planned overnights and, when a day is confirmed, the actual ones. Bars are months, or longer for a long `range`. */
export function buildOvernightCharts(
  months: ParentingTime['months'],
  range: DateRange,
  { formatter, names }: DisplayContext,
): BarChartData[] {
  const fittingUnit = choosePeriodUnit(range);
  const unit = fittingUnit === 'week' ? 'month' : fittingUnit;
  const periods = listChartPeriods(range, formatter, unit);
  const sumMonths = (getValue: (totals: ParentingTimeTotals) => number): number[] =>
    sumByPeriod(
      periods,
      months.map((month) => ({ date: month.startDate, value: getValue(month) })),
    );
  const listParentSeries = (field: 'plannedOvernights' | 'actualOvernights'): ChartSeries[] =>
    PARENTS.map((parent) => ({
      ...PARENT_SERIES_STYLES[parent],
      label: names[parent],
      values: sumMonths((totals) => totals[field][parent]),
    }));

  const plannedChart: BarChartData = {
    title: `Planned nights by ${unit}`,
    layout: 'stacked',
    periods,
    series: listParentSeries('plannedOvernights'),
  };
  if (months.every((month) => sumCounts(month.actualOvernights) === 0)) return [plannedChart];
  const series: ChartSeries[] = [
    ...listParentSeries('actualOvernights'),
    {
      ...REMAINDER_SERIES_STYLE,
      label: 'Not confirmed',
      values: sumMonths((totals) => totals.unconfirmedDayCount),
    },
  ];
  return [plannedChart, { ...plannedChart, title: `Actual nights by ${unit}`, series }];
}
