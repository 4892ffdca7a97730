export { AddEmployee as default } from '@/components/employees/EmployeeEditor';
