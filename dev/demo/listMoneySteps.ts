import { addDaysToDate, countDaysBetween, type LocalDate } from '../../src/domain/dates';
import { EMPTY_EXPENSE_FILTER, type ExpenseInput } from '../../src/domain/money';
import { getMonthlyDate } from '../../src/domain/money/calendar';
import { formatDecimalAmount } from '../../src/domain/money/currency';
import { listExpenses, markExpensePaid, saveExpense, savePayment, saveSupportOrder } from '../../src/services/money';
import type { Services } from '../../src/services/Services';
import type { DemoContext, DemoStep } from './DemoContext';
import { drawDocument, importCanvas } from './demoImages';

type Purchase = Pick<ExpenseInput, 'description' | 'category' | 'amountMinor'> &
  Partial<ExpenseInput> & {
    /** The heading of the receipt. Without it the expense has no receipt. */
    vendor?: string;
  };

const SETTLED_PURCHASES: Purchase[] = [
  { description: 'Raincoat for Leo', category: 'Clothing', amountMinor: 6400, paidBy: 'coparent' },
  { description: 'Pediatrician copay', category: 'Medical', amountMinor: 3500, vendor: 'LAKESIDE PEDIATRICS' },
  { description: 'Museum field trip', category: 'School', amountMinor: 2250 },
  { description: 'Swim lessons for Leo', category: 'Activities', amountMinor: 14400, vendor: 'NORTHSIDE POOL' },
  { description: 'School photos', category: 'School', amountMinor: 4199, paidBy: 'coparent' },
  { description: 'Glasses for Mia', category: 'Medical', amountMinor: 21875, vendor: 'CLEARVIEW OPTICAL' },
  { description: 'Sneakers for Mia', category: 'Clothing', amountMinor: 5437 },
  { description: 'Inhaler refill', category: 'Medical', amountMinor: 2815 },
  { description: 'Art class for Mia', category: 'Activities', amountMinor: 9500, paidBy: 'coparent' },
  { description: 'Lunch account', category: 'Food', amountMinor: 6000 },
];

const PURCHASE_INTERVAL_DAYS = 27;
const CHILDCARE_MONTH_COUNT = 5;

async function importReceipt(
  services: Services,
  vendor: string,
  fields: ExpenseInput,
): ReturnType<typeof importCanvas> {
  const receipt = drawDocument(vendor, [
    ['Date', fields.date],
    [fields.description, ''],
    ['Total', `$${formatDecimalAmount(fields.amountMinor, fields.currency)}`],
    ['Card ending 4821', 'APPROVED'],
  ]);
  const files = await importCanvas(services, `Receipt ${fields.date}.jpg`, receipt);
  return files.map((file) => ({ ...file, kind: 'receipt' }));
}

/** Returns the step that saves `purchase` and, with `repaidOn`, the step that marks it paid. */
function listPurchaseSteps(date: LocalDate, { vendor, ...purchase }: Purchase, repaidOn?: LocalDate): DemoStep[] {
  let id = '';
  const fields: ExpenseInput = {
    date,
    currency: 'USD',
    paidBy: 'me',
    mySharePct: 50,
    status: 'unpaid',
    requestedAt: null,
    paidAt: null,
    recurringMonthly: false,
    ...purchase,
  };
  async function savePurchase(services: Services): Promise<void> {
    id = services.cryptoProvider.generateUuid();
    await saveExpense(services, {
      id,
      fields,
      attachments: vendor ? await importReceipt(services, vendor, fields) : [],
    });
  }
  const steps: DemoStep[] = [{ date, time: '19:10', runStep: savePurchase }];
  if (repaidOn) steps.push({ date: repaidOn, time: '20:05', runStep: (services) => markExpensePaid(services, id) });
  return steps;
}

function listOneTimeSteps({ startDate, today, random }: DemoContext): DemoStep[] {
  const lastSettledDate = addDaysToDate(today, -44);
  const settledCount = Math.floor(countDaysBetween(startDate, lastSettledDate) / PURCHASE_INTERVAL_DAYS);
  const settledSteps = Array.from({ length: settledCount }, (_, index) => {
    const date = addDaysToDate(lastSettledDate, -index * PURCHASE_INTERVAL_DAYS);
    const purchase = SETTLED_PURCHASES[index % SETTLED_PURCHASES.length] as Purchase;
    return listPurchaseSteps(date, purchase, addDaysToDate(date, random.nextInteger(2, 24)));
  });
  const dentistDate = addDaysToDate(today, -7);
  return [
    ...settledSteps.flat(),
    ...listPurchaseSteps(addDaysToDate(today, -27), {
      description: 'Soccer boots',
      category: 'Activities',
      amountMinor: 9000,
      status: 'disputed',
      vendor: 'CORNER KICK SPORTS',
    }),
    ...listPurchaseSteps(dentistDate, {
      description: 'Dentist',
      category: 'Dental',
      amountMinor: 18500,
      status: 'requested',
      requestedAt: dentistDate,
      vendor: 'MAPLE FAMILY DENTAL',
    }),
  ];
}

/** A monthly series. Each instance is repaid in full, except the latest, which is repaid in part. */
function listChildcareSteps({ today }: DemoContext): DemoStep[] {
  const getInstanceDate = (index: number): LocalDate =>
    getMonthlyDate(addDaysToDate(today, -10), index + 1 - CHILDCARE_MONTH_COUNT, 4);
  const purchase = { description: 'After-school care', category: 'Childcare', amountMinor: 40000 };
  const paymentSteps = Array.from({ length: CHILDCARE_MONTH_COUNT }, (_, index): DemoStep => {
    const date = addDaysToDate(getInstanceDate(index), 6);
    const isPartial = index === CHILDCARE_MONTH_COUNT - 1;
    async function payLatestInstance(services: Services): Promise<void> {
      const filter = { ...EMPTY_EXPENSE_FILTER, category: purchase.category };
      const { items } = await listExpenses(services, filter, { cursor: null, limit: 1 });
      const fields = {
        expenseId: items[0]?.expense.id,
        date,
        amountMinor: isPartial ? 8000 : 20000,
        method: 'Payment app',
        note: isPartial ? 'The message with it said “Rest after payday.”' : '',
      };
      await savePayment(services, { id: services.cryptoProvider.generateUuid(), fields });
    }
    return { date, time: '12:40', runStep: payLatestInstance };
  });
  return [...listPurchaseSteps(getInstanceDate(0), { ...purchase, recurringMonthly: true }), ...paymentSteps];
}

/** A monthly order that rises after a year. One month is missed and then made up, and the latest payment is short. */
function listSupportSteps({ startDate, today, random }: DemoContext): DemoStep[] {
  const [missedIndex, raiseIndex] = [7, 12];
  const getDueDate = (index: number): LocalDate => getMonthlyDate(startDate, index + 1, 1);
  const raise = { effectiveFrom: getDueDate(raiseIndex), amountMinor: 65000 };
  const order = {
    payer: 'coparent',
    amountMinor: 60000,
    currency: 'USD',
    frequency: 'monthly',
    firstDueDate: getDueDate(0),
    secondDayOfMonth: null,
    endDate: null,
    note: 'Section 4 of the temporary order: “payable on the first day of each month.”',
  } as const;
  let supportOrderId = '';
  function createOrderStep(date: LocalDate, amountChanges: (typeof raise)[]): DemoStep {
    function saveOrder(services: Services): Promise<unknown> {
      supportOrderId ||= services.cryptoProvider.generateUuid();
      return saveSupportOrder(services, { id: supportOrderId, fields: { ...order, amountChanges } });
    }
    return { date, time: '21:00', runStep: saveOrder };
  }

  const steps = [createOrderStep(startDate, []), createOrderStep(addDaysToDate(raise.effectiveFrom, -12), [raise])];
  for (let index = 0; getDueDate(index) < today; index += 1) {
    if (index === missedIndex) continue;
    const isLatest = getDueDate(index + 1) >= today;
    const date = addDaysToDate(getDueDate(index), isLatest || random.nextBoolean(0.6) ? 0 : random.nextInteger(2, 11));
    const installmentMinor = (index < raiseIndex ? order : raise).amountMinor;
    const amountMinor = installmentMinor * (index === missedIndex + 1 ? 2 : 1) - (isLatest ? 15000 : 0);
    steps.push({
      date,
      time: '17:45',
      runStep: (services) =>
        savePayment(services, {
          id: services.cryptoProvider.generateUuid(),
          fields: { supportOrderId, date, amountMinor, method: 'Bank transfer', note: '' },
        }),
    });
  }
  return steps;
}

export function listMoneySteps(context: DemoContext): DemoStep[] {
  return [listOneTimeSteps, listChildcareSteps, listSupportSteps].flatMap((listSteps) => listSteps(context));
}
