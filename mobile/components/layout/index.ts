export * from './DetailScreen';
export * from './ListScreen';
export * from './navigation';
export * from './PagedRows';
export * from './Screen';
export * from './BranchSwitch';
