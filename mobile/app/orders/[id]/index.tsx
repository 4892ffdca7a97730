import { OrderDetail } from '@/components/orders/OrderDetail';
import { withRouteId } from '@/components/layout';

export default withRouteId(OrderDetail);
