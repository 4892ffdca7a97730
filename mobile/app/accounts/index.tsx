export { AccountTree as default } from '@/components/accounts/AccountTree';
