export { CertificateEditor as default } from '@/components/projects/CertificateEditor';
