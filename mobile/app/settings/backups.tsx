export { Backups as default } from '@/components/backups/Backups';
