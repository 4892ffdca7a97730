export { DaySummary as default } from '@/components/shifts/DaySummary';
