export * from './debts';
export * from './loans';
export * from './reviews';
export * from './safekeeping';
export * from './stock';
