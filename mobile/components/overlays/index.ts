export * from './confirm';
export * from './Dialog';
export * from './Overlay';
export * from './pick';
export * from './present';
export * from './Sheet';
