export { NewAccount as default } from '@/components/accounts/AccountEditor';
