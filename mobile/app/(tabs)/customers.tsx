export { CustomerList as default } from '@/components/customers/CustomerList';
