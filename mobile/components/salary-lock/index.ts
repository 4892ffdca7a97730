export * from './lock';
export * from './SalaryLock';
