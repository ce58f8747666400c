import { MIN_DATE } from '../dates';
import { buildStatement, calculateSupportLedger, sumPayments, type Expense } from '../money';
import { getOtherParent, PARENTS, type Parent } from '../people';
import { formatCount } from '../text';
import { PARENT_SERIES_STYLES, sumValues } from './chartData';
import { getAsOfDate, type Dataset } from './dataset';
import {
  buildCountFigure,
  buildFigureChart,
  groupByLabel,
  listFigureItems,
  NO_FIGURES,
  type Figure,
  type FigureContext,
  type FigureItem,
  type TopicFigures,
} from './figure';

type CurrencyContext = FigureContext & { currency: string; formatAmount(amountMinor: number): string };

function filterByCurrency<Item extends { currency: string }>(records: Item[], { currency }: CurrencyContext): Item[] {
  return records.filter((record) => record.currency === currency);
}

function calculateExpenseFigures({ records, dateRange }: Dataset, context: CurrencyContext): TopicFigures {
  const { names, formatAmount } = context;
  const items = listFigureItems('expense', filterByCurrency(records.expense, context));
  if (items.length === 0) return NO_FIGURES;
  const getValue = ({ record }: FigureItem<'expense'>): number => record.amountMinor;
  const totalMinor = sumValues(items.map(getValue));

  function buildAmountFigure(label: string, group: FigureItem<'expense'>[]): Figure {
    const amountMinor = sumValues(group.map(getValue));
    const detail = `of ${formatAmount(totalMinor)}, in ${group.length} of ${formatCount(items.length, 'expense')}`;
    return { label, value: formatAmount(amountMinor), detail, fraction: amountMinor / totalMinor, items: group };
  }

  const series = PARENTS.map((parent) => ({
    ...PARENT_SERIES_STYLES[parent],
    label: `Paid by ${names[parent]}`,
    items: items.filter(({ record }) => record.paidBy === parent),
  }));
  const figures: Figure[] = series.map((group) => ({
    ...buildAmountFigure(group.label, group.items),
    tone: group.tone,
  }));
  const disputedItems = items.filter(({ record }) => record.status === 'disputed');
  if (disputedItems.length > 0) {
    figures.push(
      buildCountFigure('Disputed', disputedItems, { count: items.length, noun: 'expense' }, 'not in the balance'),
    );
  }
  const categoryFigures = groupByLabel(items, ({ record }) => [record.category])
    .map(([category, group]) => buildAmountFigure(category, group))
    .sort((first, second) => Number(second.fraction) - Number(first.fraction));
  return {
    figures,
    breakdowns: [{ title: 'Expense categories', figures: categoryFigures }],
    charts: [
      buildFigureChart({ subject: 'Expenses', series, getValue, formatValue: formatAmount }, dateRange, context),
    ],
  };
}

/** Returns the closing balance of the statement, with its open expenses. It is never dated after `today`. */
function buildBalanceFigures({ ledger, dateRange }: Dataset, context: CurrencyContext): Figure[] {
  const { names, formatter, formatAmount, today } = context;
  const { startDate, endDate } = dateRange;
  const expenses = filterByCurrency(ledger.expenses, context);
  const [statement] = buildStatement(expenses, ledger.payments, { startDate: MIN_DATE, endDate });
  if (!statement) return [];
  const { lines, closingBalanceMinor } = statement;
  if (closingBalanceMinor === 0 && lines.every(({ date }) => date < startDate)) return [];

  const balancesByExpense = new Map<Expense, number>();
  for (const { expense, changeMinor } of lines) {
    balancesByExpense.set(expense, (balancesByExpense.get(expense) ?? 0) + changeMinor);
  }
  const openExpenses = expenses.filter((expense) => balancesByExpense.get(expense));
  const debtor = closingBalanceMinor > 0 ? 'coparent' : 'me';
  const direction = closingBalanceMinor === 0 ? '' : `owed by ${names[debtor]} to ${names[getOtherParent(debtor)]} `;
  const asOfDate = getAsOfDate(dateRange, today);
  const laterCount = openExpenses.filter(({ date }) => date > asOfDate).length;
  const scope = `${formatCount(openExpenses.length, 'open expense')}${laterCount > 0 ? `, including ${laterCount} with a later date` : ''}`;
  return [
    {
      label: 'Expense balance',
      value: formatAmount(Math.abs(closingBalanceMinor)),
      detail: `${direction}on ${formatter.formatDate(asOfDate)}, across ${scope}`,
      fraction: null,
      items: listFigureItems('expense', openExpenses).map((item) => ({
        ...item,
        owedMinor: Math.abs(balancesByExpense.get(item.record) ?? 0),
      })),
    },
  ];
}

function buildSupportFigures(payer: Parent, { ledger, dateRange }: Dataset, context: CurrencyContext): Figure[] {
  const { names, formatter, formatAmount, today } = context;
  const { startDate, endDate } = dateRange;
  const asOfDate = getAsOfDate(dateRange, today);
  const orders = filterByCurrency(ledger.supportOrders, context).filter((order) => order.payer === payer);
  const ledgers = orders.map((order) => calculateSupportLedger(order, ledger.payments, asOfDate));
  const installments = ledgers.flatMap((item) => item.installments).filter(({ dueDate }) => dueDate >= startDate);
  const payments = ledgers.flatMap((item) => item.payments).filter(({ date }) => date >= startDate);
  const arrearsMinor = sumValues(ledgers.map((item) => item.arrearsMinor));
  if (installments.length + payments.length + arrearsMinor === 0) return [];

  const formatDueAmount = (parts: { dueMinor: number }[]): string =>
    formatAmount(sumValues(parts.map(({ dueMinor }) => dueMinor)));
  return [
    {
      label: `Child support paid by ${names[payer]}`,
      value: formatAmount(sumPayments(payments)),
      detail: `against ${formatDueAmount(installments)} due in these dates${asOfDate < endDate ? ' so far' : ''}`,
      fraction: null,
      items: listFigureItems('payment', payments),
    },
    {
      label: `Child support arrears of ${names[payer]}`,
      value: formatAmount(arrearsMinor),
      detail: `of ${formatDueAmount(ledgers)} due in all by ${formatter.formatDate(asOfDate)}`,
      fraction: null,
      items: listFigureItems('supportOrder', orders).map((item, index) => ({
        ...item,
        owedMinor: ledgers[index]?.arrearsMinor,
      })),
    },
  ];
}

function calculateCurrencyFigures(dataset: Dataset, context: CurrencyContext): TopicFigures {
  const expenseFigures = calculateExpenseFigures(dataset, context);
  const supportFigures = PARENTS.flatMap((payer) => buildSupportFigures(payer, dataset, context));
  return {
    ...expenseFigures,
    figures: [...buildBalanceFigures(dataset, context), ...supportFigures, ...expenseFigures.figures],
  };
}

/** Amounts in different currencies are never added. With several currencies, each label ends with its code. */
export function calculateMoneyFigures(dataset: Dataset, context: FigureContext): TopicFigures {
  const { expenses, supportOrders } = dataset.ledger;
  const groups = groupByLabel([...expenses, ...supportOrders], ({ currency }) => [currency])
    .map(([currency]) => {
      const formatAmount = (amountMinor: number): string => context.formatter.formatMoney(amountMinor, currency);
      return { currency, ...calculateCurrencyFigures(dataset, { ...context, currency, formatAmount }) };
    })
    .filter(({ figures }) => figures.length > 0);
  const appendCurrency = (text: string, currency: string): string =>
    groups.length > 1 ? `${text} (${currency})` : text;
  return {
    figures: groups.flatMap(({ currency, figures }) =>
      figures.map((figure) => ({ ...figure, label: appendCurrency(figure.label, currency) })),
    ),
    breakdowns: groups.flatMap(({ currency, breakdowns }) =>
      breakdowns.map((breakdown) => ({ ...breakdown, title: appendCurrency(breakdown.title, currency) })),
    ),
    charts: groups.flatMap(({ currency, charts }) =>
      charts.map((chart) => ({ ...chart, title: appendCurrency(chart.title, currency) })),
    ),
  };
}
