export { DebtPaymentDetail as default } from '@/components/customers/DebtPaymentDetail';
