export { SubcontractDetail as default } from '@/components/projects/SubcontractDetail';
