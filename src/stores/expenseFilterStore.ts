import { EMPTY_EXPENSE_FILTER } from '../domain/money';
import { createResettableStore } from './createResettableStore';

export const useExpenseFilterStore = createResettableStore(EMPTY_EXPENSE_FILTER);
