export { ShiftList as default } from '@/components/shifts/ShiftList';
