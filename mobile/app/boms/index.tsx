export { BomList as default } from '@/components/production/BomList';
