export { TransferList as default } from '@/components/stock/Transfers';
