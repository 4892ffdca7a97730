import { employeesApi } from '@erp/core/api/employees';
import { payrollApi } from '@erp/core/api/payroll';
import type { Employee, PayHistory } from '@erp/core/schemas/employees';
import { promptForm } from '@/components/form';
import { PagedRows } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { useMonthlySlipRow } from '@/components/payroll/wording';
import { unlockSalaries, useSalariesUnlocked } from '@/components/salary-lock';
import { Actions, Facts, IconButton, Loaded, Row, Rows, Section } from '@/components/ui';
import { useApiQuery, useCan, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { employeesText } from '@/i18n/employees';
import { dotted } from '@/i18n/format';
import { payrollText } from '@/i18n/payroll';
import { write } from '@/services/api';

interface PayProps {
  employee: Employee;
  mayChange: boolean;
}

function History({ employee, mayChange, history }: PayProps & { history: PayHistory }) {
  const t = useText(employeesText);
  const common = useText(commonText);
  const format = useFormat();
  const shared = { params: { id: employee.id }, initial: { month: history.firstOpenMonth } };
  const reason = { name: 'reason', label: common('reason') } as const;

  const changeSalary = () =>
    promptForm(employeesApi.changeSalary, {
      ...shared,
      title: t('changeSalary'),
      fields: [
        { name: 'salary', type: 'decimal', label: t('newSalary'), autoFocus: true },
        { name: 'month', type: 'month', label: t('appliesFrom') },
        reason,
      ],
    });
  const addBonus = () =>
    promptForm(employeesApi.grantBonus, {
      ...shared,
      title: t('addBonus'),
      fields: [
        { name: 'amount', type: 'decimal', label: common('amount'), autoFocus: true },
        { name: 'month', type: 'month', label: t('paidWith') },
        reason,
      ],
    });
  const removeBonus = async (id: string) =>
    (await confirm({ title: t('removeBonus'), confirmLabel: common('remove'), danger: true })) &&
    write(employeesApi.removeBonus, { params: { id } });

  return (
    <>
      <Facts
        facts={[
          {
            label: t('salary'),
            value: employee.salary && format.money(employee.salary),
            strong: true,
          },
        ]}
      />
      {mayChange && (
        <Actions
          actions={[
            { label: t('changeSalary'), icon: 'trending-up', onPress: changeSalary },
            { label: t('addBonus'), icon: 'gift-outline', onPress: addBonus },
          ]}
        />
      )}
      <Rows>
        {history.salaries.length > 1 &&
          history.salaries.map(({ id, month, salary, ...row }) => (
            <Row
              key={id}
              title={month ? t('fromMonth', { month }) : t('startingSalary')}
              subtitle={row.reason}
              value={format.money(salary)}
            />
          ))}
      </Rows>
      <Rows>
        {history.bonuses.map(({ id, month, amount, ...row }) => (
          <Row
            key={id}
            title={t('bonus')}
            subtitle={dotted(format.month(month), row.reason)}
            value={format.money(amount)}
            trailing={
              mayChange &&
              month >= history.firstOpenMonth && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={common('removeNamed', { name: t('bonus') })}
                  onPress={() => removeBonus(id)}
                />
              )
            }
          />
        ))}
      </Rows>
    </>
  );
}

/** The part of a profile that stays behind the salary lock. */
export function EmployeePay(props: PayProps) {
  const t = useText(employeesText);
  const payroll = useText(payrollText);
  const { id } = props.employee;
  const unlocked = useSalariesUnlocked();
  const runsPayroll = useCan()(payrollApi.slips);
  const history = useApiQuery(employeesApi.pay, { params: { id } }, { enabled: unlocked });
  const slips = usePagedQuery(
    payrollApi.slips,
    { query: { employeeId: id, limit: 3 } },
    { enabled: unlocked && runsPayroll },
  );
  const slipRow = useMonthlySlipRow();

  if (!unlocked) {
    return (
      <Rows>
        <Row
          icon="shield-lock-outline"
          title={t('showSalary')}
          subtitle={t('showSalaryHelp')}
          onPress={unlockSalaries}
        />
      </Rows>
    );
  }
  return (
    <>
      <Section title={t('pay')}>
        <Loaded query={history}>{(loaded) => <History {...props} history={loaded} />}</Loaded>
      </Section>
      {!!slips.data?.length && (
        <Section title={payroll('payslips')}>
          <PagedRows query={slips} row={slipRow} />
        </Section>
      )}
    </>
  );
}
