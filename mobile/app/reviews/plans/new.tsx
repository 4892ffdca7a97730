export { NewPlan as default } from '@/components/reviews/outcomes/NewPlan';
