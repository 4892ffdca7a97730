export { EditAccount as default } from '@/components/accounts/AccountEditor';
