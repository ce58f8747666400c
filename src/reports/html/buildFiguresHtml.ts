import type { FigureTopic } from '../../domain/figures/calculateFigures';
import type { BarChartData } from '../../domain/figures/chartData';
import type { Breakdown, Figure } from '../../domain/figures/figure';
import type { FigureGroup } from '../../domain/reports/reportDocument';
import { LIGHT_THEME } from '../../theme/colors';
import { buildSwatchSvg } from '../charts/barShape';
import { buildBarChartSvg } from '../charts/buildBarChartSvg';
import { escapeMarkup } from '../escapeMarkup';
import { buildInlineText, buildTable } from './htmlDocument';
import { REPORT_FONT_FAMILY } from './reportStyles';

// These limits keep the figures on the first page.
const MAX_CHART_COUNT = 2;
const MAX_BREAKDOWN_COUNT = 4;
const CHART_SIZES = { regular: { width: 700, height: 190 }, compact: { width: 700, height: 125 } };
const BREAKDOWN_ROW_COUNTS = { regular: 8, compact: 5 };

// Exchange and schedule figures come in pairs, one for each parent, which are stacked for comparison.
const TILE_CLASS_NAMES: Partial<Record<FigureTopic, string>> = {
  exchanges: 'paired first-single',
  schedule: 'paired',
  incidents: 'quartered',
  communications: 'halved',
};

type Density = keyof typeof CHART_SIZES;

function buildChart(chart: BarChartData, density: Density): string {
  const legend = chart.series.map(
    (series) => `<span class="legend">${buildSwatchSvg(series, LIGHT_THEME)} ${buildInlineText(series.label)}</span>`,
  );
  const options = { ...CHART_SIZES[density], theme: LIGHT_THEME, fontFamily: REPORT_FONT_FAMILY, fontSize: 10.5 };
  return `<div class="chart"><h3>${escapeMarkup(chart.title)} ${legend.join(' ')}</h3>${buildBarChartSvg(chart, options)}</div>`;
}

function buildTile({ label, value, detail }: Figure): string {
  return `<div class="tile"><h3>${escapeMarkup(label)}</h3><b>${escapeMarkup(value)}</b><p class="note">${escapeMarkup(detail)}</p></div>`;
}

function buildBreakdownRow({ label, value, detail, fraction }: Figure): string[] {
  // A detail without a number only repeats the noun of the tiles above.
  const note = /\d/.test(detail) ? ` <span class="note">${escapeMarkup(detail)}</span>` : '';
  const bar =
    fraction === null ? '' : ` <span class="track"><span style="width: ${(fraction * 100).toFixed(1)}%"></span></span>`;
  const [labelHtml, valueHtml] = [buildInlineText(label), `<b>${escapeMarkup(value)}</b>`];
  return bar ? [labelHtml, valueHtml + note + bar] : [labelHtml + note, valueHtml];
}

function buildBreakdown({ title, figures }: Breakdown, density: Density): string {
  const rows = figures.slice(0, BREAKDOWN_ROW_COUNTS[density]).map(buildBreakdownRow);
  const columns = [
    { label: title, className: 'text' },
    { label: rows.length < figures.length ? `Top ${rows.length} of ${figures.length}` : '', className: 'number' },
  ];
  return `<div>${buildTable(columns, rows)}</div>`;
}

function buildTopicFigures({ topic, figures, charts, breakdowns }: FigureGroup): string {
  const density = charts.length > 1 || breakdowns.length > 2 ? 'compact' : 'regular';
  const tables = breakdowns.slice(0, MAX_BREAKDOWN_COUNT).map((breakdown) => buildBreakdown(breakdown, density));
  return [
    `<div class="tiles ${TILE_CLASS_NAMES[topic] ?? ''}">${figures.map(buildTile).join('')}</div>`,
    ...charts.slice(0, MAX_CHART_COUNT).map((chart) => buildChart(chart, density)),
    `<div class="breakdowns">${tables.join('')}</div>`,
  ].join('');
}

/** Drops the lesser severities, and the money figures that are shares, not amounts owed or due. */
function listHeadlineFigures({ topic, figures }: FigureGroup): Figure[] {
  if (topic === 'incidents') return figures.slice(0, 2);
  return topic === 'money' ? figures.filter(({ fraction }) => fraction === null) : figures;
}

function buildHeadlineFigures(groups: FigureGroup[]): string {
  const rows = groups.flatMap((group) =>
    listHeadlineFigures(group).map(({ label, value, detail }, index) => [
      index === 0 ? `<b class="topic">${escapeMarkup(group.title)}</b>` : '',
      escapeMarkup(label),
      `<b>${escapeMarkup(value)}</b> ${escapeMarkup(detail)}`,
    ]),
  );
  const columns = [
    { label: 'Key figures', className: 'narrow' },
    { label: '', className: 'figure-label' },
    { label: '', className: 'text' },
  ];
  const [chart] = groups.flatMap((group) => group.charts);
  return `<div class="headlines">${buildTable(columns, rows)}</div>${chart ? buildChart(chart, 'compact') : ''}`;
}

/** One topic gets tiles, charts and breakdowns. Several share one table and the first chart. */
export function buildFiguresHtml(groups: FigureGroup[]): string {
  return groups.length > 1 ? buildHeadlineFigures(groups) : groups.map(buildTopicFigures).join('');
}
