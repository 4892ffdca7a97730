export { AddLoanKind as default } from '@/components/loans/LoanKinds';
