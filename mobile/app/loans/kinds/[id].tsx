import { EditLoanKind } from '@/components/loans/LoanKinds';
import { withRouteId } from '@/components/layout';

export default withRouteId(EditLoanKind);
