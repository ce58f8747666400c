import fc from 'fast-check';

import { addDaysToDate } from '../../src/domain/dates';
import { describeChart, PARENT_SERIES_STYLES } from '../../src/domain/figures/chartData';
import { listChartPeriods, sumByPeriod } from '../../src/domain/figures/chartPeriods';
import { createFormatter } from '../../src/domain/formatter';
import { buildBarChartSvg } from '../../src/reports/charts/buildBarChartSvg';
import { LIGHT_THEME } from '../../src/theme';

const formatter = createFormatter({ locale: 'en-US', uses24HourClock: false });
const OPTIONS = { width: 256, height: 176, theme: LIGHT_THEME, fontFamily: 'Inter', fontSize: 11 };
const TWO_WEEKS = { startDate: '2027-03-01', endDate: '2027-03-14' };

const rangeArbitrary = fc.tuple(fc.nat(1500), fc.oneof(fc.nat(600), fc.nat(3660))).map(([offset, length]) => ({
  startDate: addDaysToDate('2020-01-01', offset),
  endDate: addDaysToDate('2020-01-01', offset + length),
}));

function createChart(range, layout, myValues, coparentValues) {
  const series = [
    { ...PARENT_SERIES_STYLES.me, label: 'Sam', values: myValues },
    { ...PARENT_SERIES_STYLES.coparent, label: 'Jordan', values: coparentValues },
  ];
  return { title: 'Overnights', layout, periods: listChartPeriods(range, formatter), series };
}

function readBars(chart) {
  const matches = buildBarChartSvg(chart, OPTIONS).matchAll(/<rect x="(.+?)" y="(.+?)" width="(.+?)" height="(.+?)"/g);
  return [...matches].map(([, x, y, width, height]) => ({ x: +x, y: +y, width: +width, height: +height }));
}

describe('listChartPeriods', () => {
  test('covers any range of up to ten years with at most 19 consecutive periods', () => {
    const property = fc.property(rangeArbitrary, (range) => {
      const periods = listChartPeriods(range, formatter);
      const followingDates = periods.map(({ endDate }) => addDaysToDate(endDate, 1));
      expect([...periods.map(({ startDate }) => startDate), addDaysToDate(range.endDate, 1)]).toEqual([
        range.startDate,
        ...followingDates,
      ]);
      expect(periods.length).toBeLessThanOrEqual(19);
    });
    fc.assert(property, { seed: 1 });
  });

  test('labels a partial month with its dates', () => {
    const periods = listChartPeriods({ startDate: '2027-01-16', endDate: '2027-04-30' }, formatter);

    expect(periods.map(({ label }) => label)).toEqual([
      'Jan 16, 2027 – Jan 31, 2027',
      'February 2027',
      'March 2027',
      'April 2027',
    ]);
  });
});

test('sumByPeriod assigns an instant by the date at its own UTC offset', () => {
  const points = [
    { date: '2027-03-07T23:30:00-08:00', value: 1 },
    { date: '2027-03-08T00:30:00+13:00', value: 10 },
    { date: '2027-03-15', value: 100 },
  ];

  expect(sumByPeriod(listChartPeriods(TWO_WEEKS, formatter), points)).toEqual([1, 10]);
});

test('describeChart gives the total of each series', () => {
  expect(describeChart(createChart(TWO_WEEKS, 'stacked', [4, 3], [3, 1]))).toBe('Overnights. Sam: 7. Jordan: 4');
});

describe('buildBarChartSvg', () => {
  test('draws grouped bars side by side, with heights proportional to their values', () => {
    const [first, second, ...others] = readBars(createChart(TWO_WEEKS, 'grouped', [2, 0], [6, 0]));

    expect(others).toEqual([]);
    expect(second.height / first.height).toBeCloseTo(3);
    expect(second.y + second.height).toBeCloseTo(first.y + first.height, 1);
    expect(second.x).toBeGreaterThan(first.x + first.width);
  });

  test('draws a stack whose height is proportional to the sum', () => {
    const [lower, upper] = readBars(createChart(TWO_WEEKS, 'stacked', [2, 0], [6, 0]));

    expect(upper.x).toBe(lower.x);
    expect((lower.y + lower.height - upper.y) / lower.height).toBeCloseTo(4);
  });

  test('keeps every bar inside the drawing', () => {
    const valuesArbitrary = fc.array(fc.oneof(fc.nat(9), fc.nat()), { minLength: 19, maxLength: 19 });
    const layoutArbitrary = fc.constantFrom('stacked', 'grouped');
    const property = fc.property(rangeArbitrary, layoutArbitrary, valuesArbitrary, valuesArbitrary, (...inputs) =>
      readBars(createChart(...inputs)).every(
        ({ x, y, width, height }) =>
          Math.min(x, y, width, height) > 0 && x + width <= OPTIONS.width && y + height <= OPTIONS.height,
      ),
    );
    fc.assert(property, { seed: 1 });
  });

  test('draws finite axes when every value is 0', () => {
    const svg = buildBarChartSvg(createChart(TWO_WEEKS, 'stacked', [0, 0], [0, 0]), OPTIONS);

    expect(svg).toContain('>Mar</text>');
    expect(svg).not.toMatch(/NaN|Infinity/);
  });

  test('escapes markup in labels', () => {
    const chart = { ...createChart(TWO_WEEKS, 'stacked', [1, 0], [0, 0]), formatValue: (value) => `<b>&${value}` };

    expect(buildBarChartSvg(chart, OPTIONS)).toContain('>&lt;b&gt;&amp;1</text>');
  });
});
