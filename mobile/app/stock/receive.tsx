export { ReceiveStock as default } from '@/components/stock/ReceiveStock';
