export { NewReturn as default } from '@/components/returns/NewReturn';
