export { ProjectDetail as default } from '@/components/projects/ProjectDetail';
