export { BulkLevels as default } from '@/components/outlook/BulkLevels';
