export { NewCycle as default } from '@/components/reviews/cycles/NewCycle';
