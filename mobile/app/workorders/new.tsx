export { NewWorkOrder as default } from '@/components/production/NewWorkOrder';
