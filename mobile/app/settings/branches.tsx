export { BranchList as default } from '@/components/settings/BranchList';
