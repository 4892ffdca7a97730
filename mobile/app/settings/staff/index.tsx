export { StaffList as default } from '@/components/settings/Staff';
