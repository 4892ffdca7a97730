export { ReturnList as default } from '@/components/returns/ReturnList';
