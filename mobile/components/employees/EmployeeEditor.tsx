import { employeesApi } from '@erp/core/api/employees';
import type { Employee, NewEmployee } from '@erp/core/schemas/employees';
import { router } from 'expo-router';
import { FormScreen, recordsOf, useApiForm, type FieldList } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { employeesText } from '@/i18n/employees';
import { pickEmployee } from './pick-employee';

const pickUser = recordsOf(employeesApi.linkableUsers, ({ id, name, email }) => ({
  value: id,
  label: name,
  hint: email,
}));

function useEmployeeFields(employee?: Employee): FieldList<Omit<NewEmployee, 'id'>> {
  const t = useText(employeesText);
  const common = useText(commonText);
  return [
    { name: 'name', label: common('name'), autoFocus: !employee },
    !employee && { name: 'salary', type: 'decimal', label: t('salary') },
    { name: 'branchId', type: 'branch', label: common('branch') },
    { name: 'jobTitle', label: t('jobTitle'), section: t('job') },
    { name: 'hireDate', type: 'date', label: t('hireDate'), hint: t('hireDateHelp') },
    {
      name: 'managerId',
      type: 'picker',
      label: t('manager'),
      pick: pickEmployee,
      initialLabel: employee?.managerName,
    },
    {
      name: 'userId',
      type: 'picker',
      label: t('user'),
      hint: t('userHelp'),
      pick: pickUser,
      initialLabel: employee?.userName,
    },
  ];
}

export function AddEmployee() {
  const t = useText(employeesText);
  const form = useApiForm(employeesApi.create, {
    fields: useEmployeeFields(),
    onSaved: ({ id }) => router.replace(`/employees/${id}`),
  });
  return <FormScreen title={t('add')} form={form} />;
}

function Editor({ employee }: { employee: Employee }) {
  const t = useText(employeesText);
  const form = useApiForm(employeesApi.update, {
    params: { id: employee.id },
    initial: employee,
    fields: useEmployeeFields(employee),
  });
  return <FormScreen title={t('edit')} form={form} />;
}

export function EditEmployee({ id }: { id: string }) {
  const t = useText(employeesText);
  return (
    <LoadedScreen title={t('edit')} query={useApiQuery(employeesApi.get, { params: { id } })}>
      {(employee) => <Editor employee={employee} />}
    </LoadedScreen>
  );
}
