export { CountList as default } from '@/components/reconciliations/CountList';
