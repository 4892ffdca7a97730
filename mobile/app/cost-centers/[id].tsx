export { CostCenterLedger as default } from '@/components/accounts/CostCenters';
