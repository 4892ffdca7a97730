export { ExceptionList as default } from '@/components/exceptions/ExceptionList';
