export { AccountLedger as default } from '@/components/accounts/AccountLedger';
