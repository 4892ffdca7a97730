export * from './useApi';
export * from './useBranches';
export * from './useDebounced';
export * from './useFormat';
export * from './useLargeText';
export * from './useMembership';
export * from './useOnline';
export * from './useWide';
