import { withRouteId } from '@/components/layout';
import { EditRole } from '@/components/settings/Roles';

export default withRouteId(EditRole);
