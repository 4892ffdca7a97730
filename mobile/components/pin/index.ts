export { confirmPin } from './prompts';
export * from './Sellers';
