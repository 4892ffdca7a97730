export { Team as default } from '@/components/performance/Team';
