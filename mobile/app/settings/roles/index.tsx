export { RoleList as default } from '@/components/settings/Roles';
