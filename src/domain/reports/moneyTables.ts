import type { DateRange, LocalDate } from '../dates';
import { getAsOfDate, type Dataset } from '../figures/dataset';
import type { Payment } from '../money/payment';
import { getSharePct } from '../money/shares';
import { buildStatement, type CurrencyStatement, type StatementLine } from '../money/statement';
import { calculateSupportLedger, type SupportInstallment } from '../money/supportLedger';
import type { SupportOrder } from '../money/supportOrder';
import { getOtherParent } from '../people';
import { getRecordDefinition } from '../records';
import { collapseWhitespace } from '../text';
import type { PrintContext } from './printedEntry';

const MAX_TITLE_LENGTH = 80;

export type PrintedTable = {
  title: string;
  note: string;
  /** A `text` column wraps and takes the remaining width. */
  columns: { label: string; kind: 'text' | 'narrow' | 'number' }[];
  rows: string[][];
  totalRow: string[];
};

function describeStatementLine({ kind, expense }: StatementLine, { display, redactText }: PrintContext): string {
  const { formatter, names } = display;
  const characters = [...collapseWhitespace(redactText(getRecordDefinition('expense').getTitle(expense), expense.id))];
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('') + (characters.length > MAX_TITLE_LENGTH ? '…' : '');
  const debtor = getOtherParent(expense.paidBy);
  const amount = formatter.formatMoney(expense.amountMinor, expense.currency);
  const description = {
    expense: `${names[expense.paidBy]} paid ${amount}, ${names[debtor]}’s share is ${getSharePct(expense, debtor)}%`,
    payment: `payment by ${names[debtor]}`,
    settlement: 'marked as repaid',
  }[kind];
  return `${title}: ${description}${expense.status === 'disputed' ? ' (disputed, not counted)' : ''}`;
}

function buildStatementTable(statement: CurrencyStatement, context: PrintContext): PrintedTable {
  const { currency, openingBalanceMinor, lines, closingBalanceMinor } = statement;
  const { formatter, names } = context.display;
  const formatAmount = (amountMinor: number): string => formatter.formatMoney(amountMinor, currency);
  return {
    title: `Statement of shared expenses (${currency})`,
    note: `A positive balance is owed by ${names.coparent} to ${names.me}; a negative one by ${names.me} to ${names.coparent}.`,
    columns: [
      { label: 'Date', kind: 'narrow' },
      { label: 'Entry', kind: 'number' },
      { label: 'Item', kind: 'text' },
      { label: 'Change', kind: 'number' },
      { label: 'Balance', kind: 'number' },
    ],
    rows: [
      ['', '', 'Opening balance', '', formatAmount(openingBalanceMinor)],
      ...lines.map((line) => [
        formatter.formatDate(line.date),
        String(context.entryNumbersById.get((line.payment ?? line.expense).id) ?? ''),
        describeStatementLine(line, context),
        formatAmount(line.changeMinor),
        formatAmount(line.balanceMinor),
      ]),
    ],
    totalRow: ['', '', 'Closing balance', '', formatAmount(closingBalanceMinor)],
  };
}

/** Returns no table for an order with neither an installment in `range` nor arrears. */
function buildSupportTables(
  order: SupportOrder,
  payments: Payment[],
  range: DateRange,
  context: PrintContext,
): PrintedTable[] {
  const { formatter, names } = context.display;
  const formatAmount = (amountMinor: number): string => formatter.formatMoney(amountMinor, order.currency);
  const ledger = calculateSupportLedger(order, payments, range.endDate);
  const installments = ledger.installments.filter(({ dueDate }) => dueDate >= range.startDate);
  if (installments.length === 0 && ledger.arrearsMinor === 0) return [];
  const earlierArrearsMinor = ledger.installments.at(-installments.length - 1)?.arrearsMinor ?? 0;
  const formatSum = (field: 'dueMinor' | 'paidMinor'): string =>
    formatAmount(installments.reduce((totalMinor, installment) => totalMinor + installment[field], 0));
  const buildRow = ({
    dueDate,
    paidInFullOn,
    daysLate,
    dueMinor,
    paidMinor,
    arrearsMinor,
  }: SupportInstallment): string[] => [
    formatter.formatDate(dueDate),
    paidInFullOn ? `Paid in full on ${formatter.formatDate(paidInFullOn)}` : paidMinor > 0 ? 'Partly paid' : 'Unpaid',
    String(daysLate),
    ...[dueMinor, paidMinor, arrearsMinor].map(formatAmount),
  ];
  const creditNote = ledger.creditMinor > 0 ? ` ${formatAmount(ledger.creditMinor)} was paid in advance.` : '';
  return [
    {
      title: `Child support payable by ${names[order.payer]} (${order.currency})`,
      note: `As of ${formatter.formatDate(range.endDate)}. Payments go to the oldest installment first, and no interest is added.${creditNote}`,
      columns: [
        { label: 'Due date', kind: 'narrow' },
        { label: 'Status', kind: 'text' },
        ...['Days late', 'Due', 'Paid', 'Arrears'].map((label) => ({ label, kind: 'number' as const })),
      ],
      rows: [
        ...(earlierArrearsMinor > 0
          ? [['', 'Earlier installments', '', '', '', formatAmount(earlierArrearsMinor)]]
          : []),
        ...installments.map(buildRow),
      ],
      totalRow: ['', 'Total', '', formatSum('dueMinor'), formatSum('paidMinor'), formatAmount(ledger.arrearsMinor)],
    },
  ];
}

/** Returns a statement for each currency and a ledger for each support order. Nothing after `today` is in arrears. */
export function buildMoneyTables(
  { expenses, payments, supportOrders }: Dataset['ledger'],
  dateRange: DateRange,
  today: LocalDate,
  context: PrintContext,
): PrintedTable[] {
  const elapsedRange = { ...dateRange, endDate: getAsOfDate(dateRange, today) };
  return [
    ...buildStatement(expenses, payments, dateRange).map((statement) => buildStatementTable(statement, context)),
    ...supportOrders.flatMap((order) => buildSupportTables(order, payments, elapsedRange, context)),
  ];
}
