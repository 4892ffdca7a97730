export { NewLoan as default } from '@/components/loans/NewLoan';
