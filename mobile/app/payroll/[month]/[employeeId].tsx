export { Payslip as default } from '@/components/payroll/Payslip';
