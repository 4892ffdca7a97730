export { CreateBusiness as default } from '@/components/auth/CreateBusiness';
