export * from './debts';
export * from './reviews';
export * from './stock';
