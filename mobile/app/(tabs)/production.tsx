export { WorkOrderList as default } from '@/components/production/WorkOrderList';
