import { withRouteId } from '@/components/layout';
import { TransferDetail } from '@/components/stock/Transfers';

export default withRouteId(TransferDetail);
