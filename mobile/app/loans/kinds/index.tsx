export { LoanKinds as default } from '@/components/loans/LoanKinds';
