export { ReviewsHome as default } from '@/components/reviews/ReviewsHome';
