import type { ScreenMap } from '../../navigation/routeTypes';
import type { PaymentTarget } from '../../services/money';
import { ExpenseDetailScreen } from './ExpenseDetailScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';
import { PaymentFormScreen } from './PaymentFormScreen';
import { StatementScreen } from './StatementScreen';
import { SupportLedgerScreen } from './SupportLedgerScreen';
import { SupportOrderDetailScreen } from './SupportOrderDetailScreen';
import { SupportOrderFormScreen } from './SupportOrderFormScreen';
import { TransferFormScreen } from './TransferFormScreen';

export type MoneyRoutes = {
  ExpenseForm: { recordId: string } | undefined;
  ExpenseDetail: { recordId: string };
  PaymentForm: PaymentTarget & { recordId?: string };
  PaymentDetail: { recordId: string };
  TransferForm: undefined;
  Statement: undefined;
  SupportOrderForm: { recordId: string } | undefined;
  SupportOrderDetail: { recordId: string };
  SupportLedger: { recordId: string };
};

export const MONEY_SCREENS: ScreenMap<MoneyRoutes> = {
  ExpenseForm: ExpenseFormScreen,
  ExpenseDetail: ExpenseDetailScreen,
  PaymentForm: PaymentFormScreen,
  PaymentDetail: PaymentDetailScreen,
  TransferForm: TransferFormScreen,
  Statement: StatementScreen,
  SupportOrderForm: SupportOrderFormScreen,
  SupportOrderDetail: SupportOrderDetailScreen,
  SupportLedger: SupportLedgerScreen,
};
