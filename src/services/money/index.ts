export * from './balances';
export * from './cascadeDeletion';
export * from './expenseList';
export * from './expenses';
export * from './paymentLinks';
export * from './payments';
export * from './support';
