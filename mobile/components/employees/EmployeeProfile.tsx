import { employeesApi } from '@erp/core/api/employees';
import { loansApi } from '@erp/core/api/loans';
import { seesSalaries } from '@erp/core/permissions';
import type { Employee } from '@erp/core/schemas/employees';
import { router } from 'expo-router';
import { promptForm } from '@/components/form';
import { DetailScreen, PagedRows } from '@/components/layout';
import { useLoanRow } from '@/components/loans/useLoanRow';
import { confirm } from '@/components/overlays';
import { Actions, Facts, Row, Rows, Section, Summary, type PillProps } from '@/components/ui';
import { useApiQuery, useBranches, useCan, useFormat, useMember, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { employeesText } from '@/i18n/employees';
import { loansText } from '@/i18n/loans';
import { write } from '@/services/api';
import { EmployeePay } from './EmployeePay';
import { Initials } from './Initials';

export function leavingPill({ active, leaveDate }: Employee): PillProps | null {
  if (!active) return { label: employeesText.t('left') };
  return leaveDate ? { label: employeesText.t('leaving'), tone: 'warning' } : null;
}

function Profile({ employee }: { employee: Employee }) {
  const t = useText(employeesText);
  const common = useText(commonText);
  const loanWords = useText(loansText);
  const format = useFormat();
  const can = useCan();
  const member = useMember();
  const { nameOf } = useBranches();
  const { id, name, hireDate, leaveDate } = employee;
  const loans = usePagedQuery(
    loansApi.list,
    { query: { employeeId: id } },
    { enabled: can(loansApi.list) },
  );
  const loanRow = useLoanRow({ named: false });
  const mayDecide = member.isOwner || employee.userId !== member.userId;
  const pill = leavingPill(employee);

  async function markLeaving() {
    const saved = await promptForm(employeesApi.update, {
      title: t('markLeaving'),
      text: t('leavingHelp'),
      params: { id },
      fields: [{ name: 'leaveDate', type: 'date', label: t('leaveDate'), optional: false }],
    });
    const owes = loans.data?.some(({ status }) => status === 'open');
    if (saved && owes && can(loansApi.settle) && can(seesSalaries))
      router.push(`/employees/${id}/settlement`);
  }

  async function reinstate() {
    const question = {
      title: t('reinstateTitle', { name }),
      text: t('reinstateHelp'),
      confirmLabel: t('reinstate'),
    };
    if (!(await confirm(question))) return;
    await write(employeesApi.update, { params: { id }, body: { leaveDate: null, active: true } });
  }

  return (
    <>
      <Summary
        title={name}
        subtitle={employee.jobTitle}
        pill={pill}
        leading={<Initials name={name} />}
      />
      {can(employeesApi.update) && (
        <Actions
          actions={[
            {
              label: common('edit'),
              icon: 'pencil-outline',
              onPress: () => router.push(`/employees/${id}/edit`),
            },
            mayDecide && !pill && { label: t('markLeaving'), icon: 'logout', onPress: markLeaving },
            mayDecide && pill && { label: t('reinstate'), icon: 'undo', onPress: reinstate },
          ]}
        />
      )}
      <Facts
        facts={[
          { label: common('branch'), value: nameOf(employee.branchId) },
          { label: t('manager'), value: employee.managerName },
          { label: t('hireDate'), value: hireDate && format.day(hireDate) },
          { label: t('leaveDate'), value: leaveDate && format.day(leaveDate) },
          { label: t('user'), value: employee.userName ?? t('notLinked') },
        ]}
      />
      {can('hr.review') && (
        <Rows>
          <Row icon="star-outline" title={t('performance')} href={`/reviews/people/${id}`} />
        </Rows>
      )}
      {can(employeesApi.pay) && <EmployeePay employee={employee} mayChange={mayDecide} />}
      {can(loansApi.list) && (
        <Section
          title={loanWords('title')}
          action={
            mayDecide && {
              label: loanWords('new'),
              access: loansApi.create,
              onPress: () => router.push(`/loans/new?employeeId=${id}`),
            }
          }
        >
          <PagedRows query={loans} row={loanRow} emptyText={loanWords('none')} />
        </Section>
      )}
    </>
  );
}

export function EmployeeProfile({ id }: { id: string }) {
  const t = useText(employeesText);
  return (
    <DetailScreen title={t('employee')} query={useApiQuery(employeesApi.get, { params: { id } })}>
      {(employee) => <Profile employee={employee} />}
    </DetailScreen>
  );
}
