export { NewReview as default } from '@/components/reviews/NewReview';
