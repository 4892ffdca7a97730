export { AlertHistory as default } from '@/components/alerts/AlertHistory';
