export { BomEditor as default } from '@/components/production/BomEditor';
