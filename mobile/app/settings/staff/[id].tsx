import { withRouteId } from '@/components/layout';
import { EditMember } from '@/components/settings/Staff';

export default withRouteId(EditMember);
