export { SaleRoute as default } from '@/components/sales/SaleDetail';
