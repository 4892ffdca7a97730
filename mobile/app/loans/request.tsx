export { RequestLoan as default } from '@/components/loans/RequestLoan';
