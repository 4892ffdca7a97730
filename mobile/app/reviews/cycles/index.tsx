export { CycleList as default } from '@/components/reviews/cycles/CycleList';
