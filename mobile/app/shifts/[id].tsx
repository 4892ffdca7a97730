export { ShiftDetail as default } from '@/components/shifts/ShiftDetail';
