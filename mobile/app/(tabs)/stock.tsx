export { StockList as default } from '@/components/stock/StockList';
