export { MyPay as default } from '@/components/payroll/MyPay';
