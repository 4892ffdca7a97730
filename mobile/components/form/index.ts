export * from './Fields';
export * from './FormDialog';
export * from './FormScreen';
export * from './LinesEditor';
export * from './reason-field';
export * from './RecordField';
export type * from './types';
export * from './useForms';
export * from './useLeaveGuard';
