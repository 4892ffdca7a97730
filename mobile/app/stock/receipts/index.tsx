export { ReceiptList as default } from '@/components/stock/Receipts';
