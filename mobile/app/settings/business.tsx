export { BusinessDetails as default } from '@/components/settings/BusinessDetails';
