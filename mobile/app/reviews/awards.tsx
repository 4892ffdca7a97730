export { AwardList as default } from '@/components/reviews/outcomes/AwardList';
