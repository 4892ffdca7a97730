export { OrderList as default } from '@/components/orders/OrderList';
