export { CostCenterList as default } from '@/components/accounts/CostCenters';
