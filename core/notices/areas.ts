export * from './debts';
export * from './stock';
