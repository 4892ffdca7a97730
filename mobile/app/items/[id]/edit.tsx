import { withRouteId } from '@/components/layout';
import { EditItem } from '@/components/items/ItemEditor';

export default withRouteId(EditItem);
