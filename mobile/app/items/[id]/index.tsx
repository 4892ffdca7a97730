import { withRouteId } from '@/components/layout';
import { ItemDetail } from '@/components/items/ItemDetail';

export default withRouteId(ItemDetail);
