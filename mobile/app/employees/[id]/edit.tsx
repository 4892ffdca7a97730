import { EditEmployee } from '@/components/employees/EmployeeEditor';
import { withRouteId } from '@/components/layout';

export default withRouteId(EditEmployee);
