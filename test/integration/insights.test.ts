import { selectDataset } from '../../src/db/queries/datasetQueries';
import { calculateFigures, FIGURE_TOPICS } from '../../src/domain/figures/calculateFigures';
import { describeChart } from '../../src/domain/figures/chartData';
import { resolveSelection } from '../../src/domain/figures/figureSelection';
import { createFormatter } from '../../src/domain/formatter';
import { buildStatement } from '../../src/domain/money';
import { getDefaultInsightsRange, getInsights } from '../../src/services/insights';
import { getStatement } from '../../src/services/money';
import { deleteRecord, saveRecord } from '../../src/services/records';
import { confirmDays, saveDeviation } from '../../src/services/schedule';
import { createTestServices } from '../fakes/createTestServices';
import { buildSupportOrder, saveTestExpense, saveTestPayment } from '../fakes/moneyBuilders';
import { saveTestEntry } from '../fakes/recordBuilders';

const CONTEXT = {
  formatter: createFormatter({ locale: 'en-US', uses24HourClock: false }),
  names: { me: 'Sam', coparent: 'Jordan', children: {} },
  today: '2027-01-15',
};
const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function loadInsights(topic, dateRange = JANUARY) {
  return getInsights(services, { topic, dateRange }, CONTEXT);
}

function formatFigures({ figures }) {
  return figures.map(({ label, value, detail }) => `${label}: ${value} ${detail}`);
}

function listIds({ items }) {
  return items.map(({ record }) => record.id);
}

test.each(Object.keys(FIGURE_TOPICS))('%s has no figures without records', async (topic) => {
  expect(await loadInsights(topic, null)).toMatchObject({ figures: [], breakdowns: [], charts: [] });
});

test('the default range is all dates until a record is over 12 months old', async () => {
  await saveTestEntry(services, 'note', { occurredAt: '2026-01-16T00:00:00-06:00' });
  expect(await getDefaultInsightsRange(services, CONTEXT.today)).toBeNull();

  await saveTestEntry(services, 'note', { occurredAt: '2026-01-15T23:59:00-06:00' });
  expect(await getDefaultInsightsRange(services, CONTEXT.today)).toEqual({
    startDate: '2026-01-16',
    endDate: '2027-01-15',
  });
});

describe('exchanges', () => {
  beforeEach(async () => {
    const saveExchange = (id, day, minute, fields) =>
      saveTestEntry(services, 'exchange', {
        id,
        scheduledAt: `2027-01-${day}T17:00:00-06:00`,
        actualAt: `2027-01-${day}T17:${minute}:00-06:00`,
        ...fields,
      });
    await saveExchange('on-time', '01', '00');
    await saveExchange('late-40', '09', '40');
    await saveExchange('late-9', '02', '09');
    await saveExchange('no-show', '10', '00', { noShow: true });
    await saveExchange('my-late', '14', '05', { responsibleParent: 'me' });
    await saveExchange('deleted', '03', '59');
    await deleteRecord(services, 'exchange', 'deleted');
  });

  test('gives both parents the same figures, and keeps no-shows out of the median', async () => {
    expect(formatFigures(await loadInsights('exchanges'))).toEqual([
      'On time: 1 of 5 logged exchanges',
      'Sam late: 1 of 5 logged exchanges, median 5 minutes',
      'Jordan late: 2 of 5 logged exchanges, median 25 minutes',
      'Sam did not come: 0 of 5 logged exchanges',
      'Jordan did not come: 1 of 5 logged exchanges',
    ]);
  });

  test('charts each exchange once, in its week', async () => {
    const { charts } = await loadInsights('exchanges');

    expect(charts[0].series.map(({ label, values }) => [label, values])).toEqual([
      ['Sam late or absent', [0, 1, 0, 0, 0]],
      ['Jordan late or absent', [1, 2, 0, 0, 0]],
      ['On time', [1, 0, 0, 0, 0]],
    ]);
  });

  test('resolves a figure and a chart period to their entries, newest first', async () => {
    const insights = await loadInsights('exchanges');
    const [{ title, periods }] = insights.charts;

    expect(listIds(resolveSelection(insights, { kind: 'figure', label: 'Jordan late' }))).toEqual([
      'late-40',
      'late-9',
    ]);
    expect(listIds(resolveSelection(insights, { kind: 'period', chartTitle: title, dateRange: periods[1] }))).toEqual([
      'my-late',
      'no-show',
      'late-40',
    ]);
  });
});

test('incident figures use the date at each entry’s own offset, and count only elapsed days', async () => {
  await saveTestEntry(services, 'incident', { occurredAt: '2026-12-31T23:30:00-08:00' });
  await saveTestEntry(services, 'incident', {
    occurredAt: '2027-01-01T00:30:00+13:00',
    severity: 3,
    category: 'safety',
  });
  await saveTestEntry(services, 'incident');
  await saveTestEntry(services, 'incident');
  const insights = await loadInsights('incidents');

  expect(formatFigures(insights)).toEqual([
    'Incidents logged: 3 on 2 of 15 days so far',
    'Rated serious: 1 of 3 logged incidents',
    'Rated moderate: 0 of 3 logged incidents',
    'Rated minor: 2 of 3 logged incidents',
  ]);
  expect(insights.breakdowns[0].figures.map(({ value }) => value)).toEqual(['2 of 3', '1 of 3']);
  expect(formatFigures(await loadInsights('incidents', DECEMBER))[0]).toBe('Incidents logged: 1 on 1 of 31 days');
  expect(formatFigures(await loadInsights('incidents', null))[0]).toBe('Incidents logged: 4 on 3 of 16 days');
});

test('communication figures give each parent’s own response time, and count an entry with several red flags once', async () => {
  const saveCommunication = (fields) => saveTestEntry(services, 'communication', fields);
  await saveCommunication({ channel: 'messageSent', repliedAt: '2027-01-14T19:00:00-06:00' });
  await saveCommunication({ channel: 'messageSent', repliedAt: '2027-01-13T19:00:00-06:00' });
  await saveCommunication({
    channel: 'messageReceived',
    repliedAt: '2027-01-13T17:00:00-06:00',
    redFlags: ['Threat', 'Insult'],
  });
  await saveCommunication({ channel: 'messageIgnored', redFlags: ['Insult'], repliedAt: '2027-01-15T09:00:00-06:00' });
  const insights = await loadInsights('communications');

  expect(formatFigures(insights)).toEqual([
    'Median response time of Sam: 0 minutes for 1 logged reply to 1 message from Jordan',
    'Median response time of Jordan: 14 hours for 2 logged replies to 2 messages from Sam',
    'With a red flag: 2 of 4 logged communications',
    'Logged as ignored: 1 of 4 logged communications',
  ]);
  expect(insights.breakdowns.map(formatFigures)).toEqual([
    ['Insult: 2 of 4 logged communications', 'Threat: 1 of 4 logged communications'],
  ]);
});

describe('schedule', () => {
  beforeEach(async () => {
    const assignments = [...Array(7).fill('me'), ...Array(7).fill('coparent')];
    await saveRecord(services, 'pattern', {
      id: 'pattern-1',
      fields: {
        cycleDays: 14,
        assignments,
        anchorDate: '2027-01-04',
        effectiveFrom: '2027-01-04',
        exchangeTime: '18:00',
        periods: [],
      },
    });
    await confirmDays(services, ['2027-01-04', '2027-01-05', '2027-01-11']);
    await saveDeviation(services, '2027-01-12', {
      deviationType: 'No-show',
      actualParent: 'me',
      reason: '',
      linkedEntryId: null,
    });
  });

  test('counts actual overnights over confirmed nights only', async () => {
    const insights = await loadInsights('schedule');

    expect(formatFigures(insights)).toEqual([
      'Planned overnights with Sam: 14 of 28 scheduled nights, 50% (7 still to come)',
      'Planned overnights with Jordan: 14 of 28 scheduled nights, 50% (9 still to come)',
      'Actual overnights with Sam: 3 of 4 confirmed nights, 75% (2 planned)',
      'Actual overnights with Jordan: 1 of 4 confirmed nights, 25% (2 planned)',
      'Deviations: 1 of 4 confirmed days',
      'Not confirmed: 7 of 11 past scheduled days',
    ]);
    expect(describeChart(insights.charts[0])).toBe('Actual overnights by week. Sam: 3. Jordan: 1. Not confirmed: 7');
  });

  test('omits a deviation that is filtered out of the dataset', async () => {
    const dataset = await services.repository.runQuery((handle) => selectDataset(handle, JANUARY));
    const result = calculateFigures(
      'schedule',
      { ...dataset, records: { ...dataset.records, dayRecord: [] } },
      CONTEXT,
    );

    expect(formatFigures(result)).toContain('Deviations: 0 of 4 confirmed days');
    expect(result.breakdowns).toEqual([]);
  });
});

describe('money', () => {
  const EXPENSE = { currency: 'USD', paidBy: 'me', mySharePct: 50, status: 'unpaid' };

  test('the balance includes earlier expenses, and excludes disputed ones and later payments', async () => {
    const earlier = await saveTestExpense(services, { ...EXPENSE, date: '2026-11-20', amountMinor: 10_000 });
    const other = await saveTestExpense(services, {
      ...EXPENSE,
      date: '2026-12-05',
      amountMinor: 3000,
      paidBy: 'coparent',
    });
    await saveTestExpense(services, { ...EXPENSE, date: '2026-12-06', amountMinor: 7000, status: 'disputed' });
    await saveTestPayment(services, { expenseId: earlier.id, date: '2027-01-02', amountMinor: 5000 });
    const insights = await loadInsights('money', DECEMBER);

    expect(formatFigures(insights)).toEqual([
      'Expense balance: $35.00 owed by Jordan to Sam on Dec 31, 2026, across 2 open expenses',
      'Paid by Sam: $70.00 of $100.00, in 1 of 2 expenses',
      'Paid by Jordan: $30.00 of $100.00, in 1 of 2 expenses',
      'Disputed: 1 of 2 expenses, not in the balance',
    ]);
    expect(listIds(insights.figures[0])).toEqual([earlier.id, other.id]);
    expect(formatFigures(await loadInsights('money'))).toEqual([
      expect.stringContaining('$15.00 owed by Sam to Jordan'),
    ]);
  });

  test('the ledger omits expenses settled before the range, and yields the same statement as all records', async () => {
    const saveSettledExpense = async (id, paymentDate) => {
      await saveTestExpense(services, { ...EXPENSE, id, date: '2026-10-01', amountMinor: 1000 });
      await saveTestPayment(services, { expenseId: id, date: '2026-10-02', amountMinor: 200 });
      await saveTestPayment(services, { expenseId: id, date: paymentDate, amountMinor: 300 });
    };
    await saveSettledExpense('before', '2026-11-30');
    await saveSettledExpense('during', '2026-12-01');
    await saveSettledExpense('after', '2027-01-01');
    const { ledger } = await services.repository.runQuery((handle) => selectDataset(handle, DECEMBER));

    expect(ledger.expenses.map(({ id }) => id)).toEqual(['during', 'after']);
    expect(buildStatement(ledger.expenses, ledger.payments, DECEMBER)).toEqual(await getStatement(services, DECEMBER));
  });

  test('the balance of a range that ends after today is dated today, and discloses later expenses', async () => {
    await saveTestExpense(services, { ...EXPENSE, date: '2027-01-05', amountMinor: 1000 });
    expect(formatFigures(await loadInsights('money'))[0]).toBe(
      'Expense balance: $5.00 owed by Jordan to Sam on Jan 15, 2027, across 1 open expense',
    );

    await saveTestExpense(services, { ...EXPENSE, date: '2027-02-05', amountMinor: 1000 });
    expect(formatFigures(await loadInsights('money', null))[0]).toBe(
      'Expense balance: $10.00 owed by Jordan to Sam on Jan 15, 2027, across 2 open expenses, including 1 with a later date',
    );
  });

  test('keeps currencies apart', async () => {
    await saveTestExpense(services, { ...EXPENSE, date: '2027-01-05', amountMinor: 1000 });
    await saveTestExpense(services, { ...EXPENSE, date: '2027-01-06', amountMinor: 1500, currency: 'JPY' });

    expect((await loadInsights('money')).charts.map(describeChart)).toEqual([
      'Expenses by week (USD). Paid by Sam: $10.00. Paid by Jordan: $0.00',
      'Expenses by week (JPY). Paid by Sam: ¥1,500. Paid by Jordan: ¥0',
    ]);
  });

  test('arrears include earlier installments, and none that is not yet due', async () => {
    const order = await saveRecord(services, 'supportOrder', {
      id: 'order-1',
      fields: buildSupportOrder({
        payer: 'coparent',
        amountMinor: 50_000,
        frequency: 'monthly',
        firstDueDate: '2026-11-10',
      }),
    });
    await saveTestPayment(services, { supportOrderId: order.id, date: '2026-11-10', amountMinor: 50_000 });
    await saveTestPayment(services, { supportOrderId: order.id, date: '2027-01-11', amountMinor: 30_000 });

    expect(formatFigures(await loadInsights('money', { startDate: '2027-01-01', endDate: '2027-12-31' }))).toEqual([
      'Child support paid by Jordan: $300.00 against $500.00 due in these dates so far',
      'Child support arrears of Jordan: $700.00 of $1,500.00 due in all by Jan 15, 2027',
    ]);
  });
});
