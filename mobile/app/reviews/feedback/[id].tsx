import { withRouteId } from '@/components/layout';
import { GiveFeedback } from '@/components/reviews/GiveFeedback';

export default withRouteId(GiveFeedback);
