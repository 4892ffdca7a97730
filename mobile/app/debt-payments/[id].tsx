export { PaymentDetail as default } from '@/components/customers/PaymentDetail';
