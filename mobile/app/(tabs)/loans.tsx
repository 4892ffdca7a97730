export { LoansHome as default } from '@/components/loans/LoansHome';
