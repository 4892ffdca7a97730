import { withRouteId } from '@/components/layout';
import { ReviewScreen } from '@/components/reviews/ReviewScreen';

export default withRouteId(ReviewScreen);
