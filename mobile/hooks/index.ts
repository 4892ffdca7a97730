export * from './useApi';
export * from './useBranches';
export * from './useSettled';
export * from './useFormat';
export * from './useLargeText';
export * from './useMembership';
export * from './useOnline';
export * from './useWide';
