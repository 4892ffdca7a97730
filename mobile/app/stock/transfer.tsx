export { TransferStock as default } from '@/components/stock/TransferStock';
