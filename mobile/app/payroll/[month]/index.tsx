export { RunRoute as default } from '@/components/payroll/Run';
