import { employeesApi } from '@erp/core/api/employees';
import { recordsOf } from '@/components/form';

export const pickEmployee = recordsOf(
  employeesApi.list,
  ({ id, name, jobTitle }) => ({ value: id, label: name, hint: jobTitle }),
  { request: { query: { active: true } } },
);
