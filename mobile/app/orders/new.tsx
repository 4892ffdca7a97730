export { NewOrder as default } from '@/components/orders/OrderEditor';
