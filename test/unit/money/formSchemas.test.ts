import { createExpenseFormSchema } from '../../../src/domain/money/formSchemas';
import { buildExpense } from '../../fakes/moneyBuilders';

test('createExpenseFormSchema validates paidAt only when the status is paid', () => {
  const schema = createExpenseFormSchema('en-US');
  const values = { ...buildExpense(), amountMinor: '10', mySharePct: '50', paidAt: '1927-01-15' };
  expect(schema.safeParse({ ...values, status: 'paid' }).error?.issues).toMatchObject([{ path: ['paidAt'] }]);
  expect(schema.parse({ ...values, status: 'unpaid' }).paidAt).toBeNull();
});
