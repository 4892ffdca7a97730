import { RequestDetail } from '@/components/alerts/Requests';
import { withRouteId } from '@/components/layout';

export default withRouteId(RequestDetail);
