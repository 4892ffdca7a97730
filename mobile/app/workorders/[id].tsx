export { WorkOrderDetail as default } from '@/components/production/WorkOrderDetail';
