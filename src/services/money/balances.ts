import { selectUnsettledAccounts } from '../../db/queries/moneyQueries';
import { selectRecords } from '../../db/queries/recordQueries';
import { selectSettings } from '../../db/queries/settingsQueries';
import type { DateRange } from '../../domain/dates';
import {
  buildStatement,
  createEmptyBalance,
  listDebts,
  summarizeBalances,
  type CurrencyBalance,
  type CurrencyStatement,
  type Debt,
} from '../../domain/money';
import type { ChangeTopic, Services } from '../Services';

/** The topics on which the results of the money services depend. */
export const MONEY_TOPICS: readonly ChangeTopic[] = ['expense', 'payment', 'supportOrder', 'settings'];

/**
 * Returns the balance of each currency, non-zero balances first and then the default currency first. Without
 * unsettled expenses, it returns a zero balance in the default currency.
 */
export function getBalanceSummary({ repository }: Services): Promise<[CurrencyBalance, ...CurrencyBalance[]]> {
  return repository.runQuery(async (handle) => {
    const { currency } = await selectSettings(handle);
    const getRank = (balance: CurrencyBalance): number =>
      2 * Number(balance.balanceMinor === 0) + Number(balance.currency !== currency);
    const [firstBalance = createEmptyBalance(currency), ...otherBalances] = summarizeBalances(
      await selectUnsettledAccounts(handle),
    ).sort((first, second) => getRank(first) - getRank(second));
    return [firstBalance, ...otherBalances];
  });
}

export function getStatement({ repository }: Services, dateRange?: DateRange | null): Promise<CurrencyStatement[]> {
  return repository.runQuery(async (handle) =>
    buildStatement(await selectRecords(handle, 'expense'), await selectRecords(handle, 'payment'), dateRange),
  );
}

/** Returns the largest debt first. */
export async function listOpenDebts({ repository }: Services): Promise<Debt[]> {
  const debts = listDebts(await repository.runQuery(selectUnsettledAccounts));
  return debts.sort((first, second) => second.remainingMinor - first.remainingMinor);
}
