export { ActivityLog as default } from '@/components/activity/ActivityLog';
