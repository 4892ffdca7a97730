import { Settlement } from '@/components/loans/Settlement';
import { withRouteId } from '@/components/layout';

export default withRouteId(Settlement);
