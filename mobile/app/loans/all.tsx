export { LoanList as default } from '@/components/loans/LoanList';
