import { attendanceApi } from '@erp/core/api/attendance';
import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loanChangesApi, loansApi } from '@erp/core/api/loans';
import { payrollApi } from '@erp/core/api/payroll';
import { branchNames, staff, staffKeys, type StaffKey } from '../people';
import type { Day, Events, Firm } from './firm';
import { on } from './lists';

const odds = { present: 90, late: 6, leave: 2, absent: 2 };
const statuses = Object.keys(odds) as (keyof typeof odds)[];

export async function markAttendance({ as, branches, employees, dice }: Firm, { date }: Day) {
  for (const branch of branchNames) {
    const entries = staffKeys
      .filter((key) => (staff[key].branch ?? 'Market Street') === branch)
      .flatMap((key) =>
        dice
          .draw(statuses, 1, (status) => odds[status])
          .map((status) => ({ employeeId: employees[key], status })),
      );
    await as.owner(attendanceApi.mark, { body: { branchId: branches[branch], date, entries } });
  }
}

export async function runPayroll({ as }: Firm, month: string) {
  const run = { params: { month }, body: {} };
  await as.hr(payrollApi.draft, run);
  await as.hr(payrollApi.approve, run);
  await as.hr(payrollApi.pay, { ...run, body: { paidFrom: 'bank' } });
}

/** Loans at each stage: repaid, running, offered and asked for. */
export async function loanEvents({ as, employees }: Firm): Promise<Events> {
  const { id: kindId } = await as.owner(loanKindsApi.create, {
    body: {
      name: 'Vehicle loan',
      annualRate: 4,
      method: 'reducing',
      maxSalaryMonths: 3,
      maxMonths: 24,
    },
  });
  const ask = async (
    who: StaffKey,
    purpose: string,
    terms: { amount: number; months: number; kindId?: string },
  ) => on(await as[who](loansApi.request, { body: { purpose, ...terms } }));
  const lend = (who: StaffKey, purpose: string, amount: number, months: number) =>
    as.hr(loansApi.create, {
      body: { employeeId: employees[who], purpose, amount, months, paidFrom: 'bank' },
    });

  const scooter = await ask('employee', 'A scooter for the early shift', {
    amount: 2400,
    months: 12,
    kindId,
  });
  await as.hr(loansApi.approve, scooter);
  await as.employee(loansApi.accept, scooter);
  await as.hr(loansApi.payOut, { ...scooter, body: { paidFrom: 'bank' } });

  return {
    70: () => lend('harbour', 'Advance on salary', 300, 1),
    42: () => lend('storekeeper', 'Deposit on a flat', 1800, 9),
    18: () => as.hr(loanChangesApi.repayment, { ...scooter, body: { amount: 150 } }),
    3: async () =>
      as.hr(loansApi.approve, await ask('driver', 'Dental treatment', { amount: 600, months: 4 })),
    1: () => ask('hillside', 'Evening course fees', { amount: 900, months: 6 }),
  };
}
