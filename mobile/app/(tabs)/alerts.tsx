export { AlertList as default } from '@/components/alerts/AlertList';
