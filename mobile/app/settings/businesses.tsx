export { Businesses as default } from '@/components/settings/Businesses';
