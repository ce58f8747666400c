import { getOtherParent } from '../people';
import { compareStrings } from '../text';
import type { ExpenseAccount } from './balances';
import type { Expense } from './expense';
import type { Payment } from './payment';

/** What all payments of one expense, support order or transfer have in common. */
export type PaymentTerms = Pick<Payment, 'payer' | 'currency'>;

/** The open expenses that one parent owes for in one currency, oldest first. */
export type Debt = PaymentTerms & { accounts: ExpenseAccount[]; remainingMinor: number };

export function getPaymentTerms({ paidBy, currency }: Pick<Expense, 'paidBy' | 'currency'>): PaymentTerms {
  return { payer: getOtherParent(paidBy), currency };
}

/** Returns the element of `debts` with the given terms, or a new empty debt. */
export function getDebt(debts: Debt[], { payer, currency }: PaymentTerms): Debt {
  const match = debts.find((debt) => debt.payer === payer && debt.currency === currency);
  return match ?? { payer, currency, accounts: [], remainingMinor: 0 };
}

/** Ignores paid and disputed expenses. */
export function listDebts(accounts: ExpenseAccount[]): Debt[] {
  const debts: Debt[] = [];
  const openAccounts = accounts
    .filter(({ expense, remainingMinor }) => remainingMinor > 0 && !['paid', 'disputed'].includes(expense.status))
    .sort((first, second) => compareStrings(first.expense.date, second.expense.date));
  for (const account of openAccounts) {
    const debt = getDebt(debts, getPaymentTerms(account.expense));
    if (debt.accounts.length === 0) debts.push(debt);
    debt.accounts.push(account);
    debt.remainingMinor += account.remainingMinor;
  }
  return debts;
}

/** Spreads `transferMinor` over the expenses of `debt`, oldest first. Omits those that receive nothing. */
export function allocateTransfer(debt: Debt, transferMinor: number): (ExpenseAccount & { amountMinor: number })[] {
  let availableMinor = transferMinor;
  return debt.accounts.flatMap((account) => {
    const amountMinor = Math.min(availableMinor, account.remainingMinor);
    availableMinor -= amountMinor;
    return amountMinor > 0 ? { ...account, amountMinor } : [];
  });
}
