import { withRouteId } from '@/components/layout';
import { PlanScreen } from '@/components/reviews/outcomes/PlanScreen';

export default withRouteId(PlanScreen);
