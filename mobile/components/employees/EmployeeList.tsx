import { attendanceApi } from '@erp/core/api/attendance';
import { employeesApi } from '@erp/core/api/employees';
import { router } from 'expo-router';
import { ImportButton } from '@/components/imports/ImportButton';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { employeesText } from '@/i18n/employees';
import { dotted } from '@/i18n/format';
import { EmployeeProfile, leavingPill } from './EmployeeProfile';
import { Initials } from './Initials';

export function EmployeeList() {
  const t = useText(employeesText);
  const { selectedId, nameOf } = useBranches();
  return (
    <ListScreen
      title={t('title')}
      endpoint={employeesApi.list}
      request={{ query: { branchId: selectedId } }}
      actions={
        <>
          <ImportButton kind="employees" />
          <IconButton
            icon="calendar-check-outline"
            label={t('attendance')}
            access={attendanceApi.sheet}
            onPress={() => router.push('/attendance')}
          />
        </>
      }
      filters={[
        { label: t('current'), query: { active: true } },
        { label: t('former'), query: { active: false } },
      ]}
      header={<BranchSwitch />}
      row={(employee) => ({
        title: employee.name,
        subtitle: dotted(employee.jobTitle, nameOf(employee.branchId)),
        leading: <Initials name={employee.name} />,
        pill: leavingPill(employee),
        href: `/employees/${employee.id}`,
      })}
      create={{ label: t('add'), href: '/employees/new', access: employeesApi.create }}
      empty={{ icon: 'account-group-outline', title: t('empty'), text: t('emptyHelp') }}
      pane={({ id }) => <EmployeeProfile id={id} />}
    />
  );
}
