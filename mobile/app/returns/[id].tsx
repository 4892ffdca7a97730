export { ReturnDetail as default } from '@/components/returns/ReturnDetail';
