import { withRouteId } from '@/components/layout';
import { CountDetail } from '@/components/reconciliations/CountDetail';

export default withRouteId(CountDetail);
