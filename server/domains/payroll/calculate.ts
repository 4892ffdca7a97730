import { hash } from 'node:crypto';
import { owedOn, STILL } from '@erp/core/rules/loans/schedule';
import { payFor, type PayPeriod } from '@erp/core/rules/payslips';
import { eq, sql, type SQL } from 'drizzle-orm';
import { attendance, bonuses, employees } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { employedBetween, salaryIn } from '../employees/read';
import { openLoans } from '../loans/rows';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { groupBy, own } from '../shared/rows';

/** Everyone on the month's payroll, with what their pay is made from. */
export const earnersIn = (tx: Transaction, { month, first, last }: PayPeriod, condition?: SQL) =>
  tx.db
    .select({
      employeeId: employees.id,
      name: employees.name,
      jobTitle: employees.jobTitle,
      searchText: employees.searchText,
      branchId: employees.branchId,
      userId: employees.userId,
      hireDate: employees.hireDate,
      leaveDate: employees.leaveDate,
      salary: salaryIn(tx, month),
      bonus: sql<string>`(select coalesce(sum(amount), 0) from ${bonuses}
        where ${own(tx, bonuses, eq(bonuses.employeeId, employees.id), eq(bonuses.month, month))})`,
      absentDays: sql<number>`(select count(*)::int from ${attendance}
        where ${own(tx, attendance, eq(attendance.employeeId, employees.id), eq(attendance.status, 'absent'))}
        and date between greatest(${first}, hire_date) and least(${last}, leave_date))`,
    })
    .from(employees)
    .where(own(tx, employees, employedBetween(first, last), condition))
    .orderBy(employees.searchText, employees.id);

/** The month's payslips as things stand, from two queries however many are employed. */
export async function calculateRun(ctx: Context, period: PayPeriod) {
  const earners = await earnersIn(ctx, period);
  const loansOf = groupBy(await openLoans(ctx), (loan) => loan.employeeId);

  const payees = earners.map((earner) => {
    const loans = loansOf.get(earner.employeeId) ?? [];
    const pay = payFor(earner, loans, period);
    const slip = {
      month: period.month,
      employeeId: earner.employeeId,
      name: earner.name,
      jobTitle: earner.jobTitle,
      searchText: earner.searchText,
      branchId: earner.branchId,
      salary: earner.salary,
      absentDays: earner.absentDays,
      daysEmployed: pay.daysEmployed,
      bonus: money(ctx, earner.bonus),
      gross: money(ctx, pay.gross),
      absenceDeduction: money(ctx, pay.absenceDeduction),
      loanDeduction: money(ctx, pay.loanDeduction),
      net: money(ctx, pay.net),
      loans: pay.deductions.map(({ loan, due, withheld, movement = STILL }) => ({
        loanId: loan.id,
        number: loan.number,
        kindName: loan.kindName,
        due: money(ctx, due),
        withheld: money(ctx, withheld),
        interest: money(ctx, movement.interestCleared),
        owedAfter: money(ctx, owedOn(loan).plus(movement.interestCharged).minus(withheld)),
      })),
    };
    return { userId: earner.userId, pay, slip };
  });
  const slips = payees.map(({ slip }) => slip);
  return { payees, slips, digest: hash('sha256', JSON.stringify([period.workingDays, slips])) };
}

export type Payee = Awaited<ReturnType<typeof calculateRun>>['payees'][number];
