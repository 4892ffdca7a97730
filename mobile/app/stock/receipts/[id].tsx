import { withRouteId } from '@/components/layout';
import { ReceiptDetail } from '@/components/stock/Receipts';

export default withRouteId(ReceiptDetail);
