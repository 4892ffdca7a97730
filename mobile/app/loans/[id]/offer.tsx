import { OfferLoan } from '@/components/loans/OfferLoan';
import { withRouteId } from '@/components/layout';

export default withRouteId(OfferLoan);
