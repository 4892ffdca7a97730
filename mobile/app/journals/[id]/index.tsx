import { JournalDetail } from '@/components/journals/JournalDetail';
import { withRouteId } from '@/components/layout';

export default withRouteId(JournalDetail);
