export { CountScreen as default } from '@/components/reconciliations/CountScreen';
