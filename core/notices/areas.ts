export * from './debts';
export * from './reviews';
export * from './safekeeping';
export * from './stock';
