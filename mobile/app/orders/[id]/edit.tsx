import { EditOrder } from '@/components/orders/OrderEditor';
import { withRouteId } from '@/components/layout';

export default withRouteId(EditOrder);
