import { ReceiveOrder } from '@/components/orders/ReceiveOrder';
import { withRouteId } from '@/components/layout';

export default withRouteId(ReceiveOrder);
