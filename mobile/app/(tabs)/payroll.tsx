export { RunList as default } from '@/components/payroll/RunList';
