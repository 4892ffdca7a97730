import { EmployeeProfile } from '@/components/employees/EmployeeProfile';
import { withRouteId } from '@/components/layout';

export default withRouteId(EmployeeProfile);
