import { withRouteId } from '@/components/layout';
import { PersonScreen } from '@/components/performance/PersonScreen';

export default withRouteId(PersonScreen);
