export { SaleList as default } from '@/components/sales/SaleList';
