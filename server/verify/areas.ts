export * from './journals';
export * from './sales';
export * from './stock';
export * from './returns';
