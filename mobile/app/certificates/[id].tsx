export { CertificateDetail as default } from '@/components/projects/CertificateDetail';
