export { expect } from '@playwright/test';
export * from './browser';
export * from './fixtures';
export * from './salary-lock';
export * from './steps';
export * from './till';
