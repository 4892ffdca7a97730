export { EmployeeList as default } from '@/components/employees/EmployeeList';
