import { LoanDetail } from '@/components/loans/LoanDetail';
import { withRouteId } from '@/components/layout';

export default withRouteId(LoanDetail);
