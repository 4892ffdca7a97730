export { FindSale as default } from '@/components/returns/FindSale';
