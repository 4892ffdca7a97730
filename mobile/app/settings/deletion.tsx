export { DeleteBusiness as default } from '@/components/deletion/DeleteBusiness';
