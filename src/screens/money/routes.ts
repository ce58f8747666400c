import type { ScreenMap } from '../../navigation/routeTypes';

export type MoneyRoutes = { ExpenseForm: { recordId: string } | undefined; ExpenseDetail: { recordId: string } };

export const MONEY_SCREENS: ScreenMap<MoneyRoutes> = {};
