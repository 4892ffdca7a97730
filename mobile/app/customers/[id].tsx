import { CustomerDetail } from '@/components/customers/CustomerDetail';
import { withRouteId } from '@/components/layout';

export default withRouteId(CustomerDetail);
