export { AttendanceSheet as default } from '@/components/employees/AttendanceSheet';
