export { NewRole as default } from '@/components/settings/Roles';
