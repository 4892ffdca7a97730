import { CustomerAccount } from '@/components/customers/CustomerAccount';
import { withRouteId } from '@/components/layout';

export default withRouteId(CustomerAccount);
