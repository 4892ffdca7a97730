export * from './alerts';
export * from './debts';
export * from './journals';
export * from './returns';
export * from './reviews';
export * from './sales';
export * from './stock';
export * from './projects';
