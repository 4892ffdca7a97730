import { AlertDetail } from '@/components/alerts/AlertDetail';
import { withRouteId } from '@/components/layout';

export default withRouteId(AlertDetail);
