import { sumValues, type BarChartData } from '../../domain/figures/chartData';
import type { Theme } from '../../theme';
import { escapeMarkup } from '../escapeMarkup';
import { buildBarShape, roundCoordinate, wrapInSvg } from './barShape';

const MAX_TICK_INTERVALS = 4;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 0.5;
const BAR_GAP = 2;
/** The fraction of a period's width that its bars fill. */
const BAR_WIDTH_RATIO = 0.68;
/** An upper estimate of the width of one character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;

export type ChartOptions = { width: number; height: number; theme: Theme; fontFamily: string; fontSize: number };

type PlotArea = { left: number; bottom: number; periodWidth: number; unitHeight: number; ticks: number[] };

/** Returns integer ticks from 0 to at least `maxValue`, in steps of 1, 2 or 5 times a power of ten. */
function listTicks(maxValue: number): number[] {
  const minimumStep = Math.max(1, maxValue / MAX_TICK_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(maxValue / step)) + 1 }, (_, index) => index * step);
}

function estimateMaxTextWidth(texts: string[], fontSize: number): number {
  return Math.max(0, ...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_RATIO;
}

export function calculatePlotArea(chart: BarChartData, { width, height, fontSize }: ChartOptions): PlotArea {
  const { layout, periods, series, formatValue = String } = chart;
  const barValues = periods.flatMap((_, index) => {
    const values = series.map((item) => item.values[index] ?? 0);
    return layout === 'stacked' ? sumValues(values) : values;
  });
  const ticks = listTicks(Math.max(0, ...barValues));
  const tickLabels = ticks.map((tick) => formatValue(tick));
  const left = estimateMaxTextWidth(tickLabels, fontSize) + fontSize * 0.75;
  const bottom = height - fontSize * 3;
  return {
    left,
    bottom,
    ticks,
    periodWidth: (width - left) / Math.max(1, periods.length),
    unitHeight: (bottom - fontSize * 0.75) / Math.max(...ticks),
  };
}

function buildText(text: string, x: number, y: number, anchor: 'middle' | 'end', options: ChartOptions): string {
  const { theme, fontFamily, fontSize } = options;
  const font = `font-family="${escapeMarkup(fontFamily)}" font-size="${fontSize}" fill="${theme.onSurfaceVariant}"`;
  return `<text x="${roundCoordinate(x)}" y="${roundCoordinate(y)}" text-anchor="${anchor}" ${font}>${escapeMarkup(text)}</text>`;
}

function buildValueAxis({ formatValue = String }: BarChartData, plot: PlotArea, options: ChartOptions): string[] {
  const { width, theme, fontSize } = options;
  return plot.ticks.flatMap((tick) => {
    const y = roundCoordinate(plot.bottom - tick * plot.unitHeight);
    const color = tick === 0 ? theme.inputOutline : theme.divider;
    return [
      `<path d="M${roundCoordinate(plot.left)} ${y}H${width}" stroke="${color}" stroke-width="1"/>`,
      buildText(formatValue(tick), plot.left - fontSize / 2, y + fontSize / 3, 'end', options),
    ];
  });
}

/** Labels every nth period, with the smallest n at which labels do not overlap. */
function buildPeriodAxis({ periods }: BarChartData, plot: PlotArea, options: ChartOptions): string[] {
  const { width, fontSize } = options;
  const allLabels = periods.flatMap((period) => period.axisLabels);
  const labelWidth = estimateMaxTextWidth(allLabels, fontSize);
  const labelInterval = Math.ceil((labelWidth + fontSize / 2) / plot.periodWidth);
  return periods.flatMap(({ axisLabels: [firstLine, secondLine] }, index) => {
    if (index % labelInterval !== 0) return [];
    const x = Math.min(plot.left + (index + 0.5) * plot.periodWidth, width - labelWidth / 2);
    const isRepeated = secondLine === periods[index - labelInterval]?.axisLabels[1];
    return [firstLine, isRepeated ? '' : secondLine].map(
      (line, lineIndex) =>
        line && buildText(line, x, plot.bottom + fontSize * (1.4 + lineIndex * 1.2), 'middle', options),
    );
  });
}

function buildBars({ layout, periods, series }: BarChartData, plot: PlotArea, theme: Theme): string[] {
  const isStacked = layout === 'stacked';
  const barCount = isStacked ? 1 : series.length;
  const groupWidth = Math.min(plot.periodWidth * BAR_WIDTH_RATIO, barCount * MAX_BAR_WIDTH);
  const horizontalGap = Math.min(BAR_GAP, groupWidth / (barCount * 4));
  const width = (groupWidth + horizontalGap) / barCount - horizontalGap;
  return periods.flatMap((_, periodIndex) => {
    const groupLeft = plot.left + (periodIndex + 0.5) * plot.periodWidth - groupWidth / 2;
    let baseValue = 0;
    return series.map((item, seriesIndex) => {
      const value = item.values[periodIndex] ?? 0;
      if (value === 0) return '';
      const x = groupLeft + (isStacked ? 0 : seriesIndex * (width + horizontalGap));
      const y = plot.bottom - (baseValue + value) * plot.unitHeight;
      const height = Math.max(MIN_BAR_HEIGHT, value * plot.unitHeight - (baseValue > 0 ? BAR_GAP : 0));
      if (isStacked) baseValue += value;
      return buildBarShape({ x, y, width, height }, item, theme);
    });
  });
}

/**
 * Draws the axes and bars of `chart`. The title and the legend contain names and must wrap, so the caller lays them
 * out as text, with `buildSwatchSvg` beside each series label.
 */
export function buildBarChartSvg(chart: BarChartData, options: ChartOptions): string {
  const plot = calculatePlotArea(chart, options);
  const elements = [
    ...buildValueAxis(chart, plot, options),
    ...buildBars(chart, plot, options.theme),
    ...buildPeriodAxis(chart, plot, options),
  ];
  return wrapInSvg(elements.join(''), options.width, options.height);
}
