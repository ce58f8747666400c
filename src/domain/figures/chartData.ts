import { joinDetails } from '../text';
import type { ChartPeriod } from './chartPeriods';

/** The series of one chart differ in `texture`, so that they can be told apart without color. */
export type SeriesStyle = {
  tone: 'brand' | 'secondary' | 'caution' | 'neutral';
  texture: 'solid' | 'hatched' | 'outlined';
};

export type ChartSeries = SeriesStyle & {
  label: string;
  /** One non-negative integer per period. */
  values: number[];
};

export type BarChartData = {
  title: string;
  layout: 'stacked' | 'grouped';
  periods: ChartPeriod[];
  series: ChartSeries[];
  /** Formats axis ticks and table cells. Defaults to `String`. */
  formatValue?(value: number): string;
};

export const PARENT_SERIES_STYLES = {
  me: { tone: 'brand', texture: 'solid' },
  coparent: { tone: 'secondary', texture: 'hatched' },
} satisfies Record<string, SeriesStyle>;

/** For the series that completes a stack to its denominator. */
export const REMAINDER_SERIES_STYLE: SeriesStyle = { tone: 'neutral', texture: 'outlined' };

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the title and the total of each series, as the text alternative of the drawing. */
export function describeChart({ title, series, formatValue = String }: BarChartData): string {
  return [title, ...series.map(({ label, values }) => `${label}: ${formatValue(sumValues(values))}`)].join('. ');
}

/** Lists the series whose value in the period is not 0. */
export function describePeriod({ series, formatValue = String }: BarChartData, periodIndex: number): string {
  const parts = series.map(({ label, values: { [periodIndex]: value } }) =>
    value ? `${label}: ${formatValue(value)}` : null,
  );
  return joinDetails(...parts) || 'None';
}

export function hasPeriodValues({ series }: BarChartData, periodIndex: number): boolean {
  return series.some(({ values }) => values[periodIndex]);
}
