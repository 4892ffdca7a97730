export { ReviewList as default } from '@/components/reviews/ReviewList';
