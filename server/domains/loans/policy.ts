import { monthOf, monthsBetween } from '@erp/core/calendar';
import { seesSalaries } from '@erp/core/permissions';
import { brokenLimits } from '@erp/core/rules/loans/policy';
import { owedOn } from '@erp/core/rules/loans/schedule';
import type { Borrower, LoanLimit } from '@erp/core/schemas/loan-kinds';
import type { LoanState } from '@erp/core/schemas/loans';
import { eq, inArray } from 'drizzle-orm';
import { employees, loans } from '../../db/schema';
import { refused } from '../../failure';
import { salaryOf } from '../employees/pay';
import { findEmployee, findOwnEmployee, type EmployeeRow } from '../employees/read';
import { firstOpenMonth } from '../payroll/months';
import { can, requirePermission } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow, own } from '../shared/rows';
import { allKinds, getKind } from './kinds';
import type { LoanRow } from './rows';

function wholeMonths(from: string, to: string) {
  const dayReached = to.slice(8) >= from.slice(8);
  return Math.max(monthsBetween(monthOf(from), monthOf(to)) - (dayReached ? 0 : 1), 0);
}

async function borrowerOf(ctx: Context, { id, name, hireDate }: EmployeeRow): Promise<Borrower> {
  const month = await firstOpenMonth(ctx);
  const committed = await ctx.db
    .select()
    .from(loans)
    .where(
      own(
        ctx,
        loans,
        eq(loans.employeeId, id),
        inArray(loans.status, ['offered', 'accepted', 'open']),
      ),
    );
  return {
    employeeId: id,
    name,
    salary: await salaryOf(ctx, id, month),
    serviceMonths: hireDate === null ? null : wholeMonths(hireDate, ctx.today),
    firstOpenMonth: month,
    commitments: committed.map((loan) => ({
      ...loan,
      owed: loan.status === 'open' ? money(ctx, owedOn(loan)) : loan.amount,
    })),
    kinds: await allKinds(ctx),
  };
}

export async function getBorrower(ctx: Context, employeeId: string) {
  const employee = await findEmployee(ctx, employeeId);
  const borrower = await borrowerOf(ctx, employee);
  const seesSalary = can(ctx, ...seesSalaries) || employee.userId === ctx.member.userId;
  return seesSalary ? borrower : { ...borrower, salary: null };
}

export async function getOwnBorrowing(ctx: Context) {
  const employee = await findOwnEmployee(ctx);
  return { borrower: employee ? await borrowerOf(ctx, employee) : null };
}

const limitNames: Record<LoanLimit, string> = {
  maxSalaryMonths: 'the most months of salary',
  maxMonths: 'the longest term',
  minServiceMonths: 'the least service',
  maxOpenLoans: 'the most open loans',
  maxPayShare: 'the greatest share of pay',
};

/** Refuses what breaks the kind's limits. Returns the reason if, and only if, they were set aside. */
export async function requireWithinPolicy(
  ctx: Context,
  loan: LoanRow,
  proposed: LoanState,
  overrideReason?: string | null,
) {
  const applicant = {
    kind: await getKind(ctx, loan.kindId),
    borrower: await borrowerOf(ctx, await findRow(ctx, employees, loan.employeeId, 'Employee')),
    loanId: loan.id,
    places: ctx.business.decimals,
  };
  const limits = brokenLimits(applicant, proposed, loan.status === 'open' ? loan : undefined);
  if (limits.length === 0) return null;
  if (!overrideReason) {
    const names = limits.map((limit) => limitNames[limit]).join(', ');
    throw refused('outside_policy', `This is outside the loan policy: ${names}`, {
      details: { limits },
    });
  }
  requirePermission(ctx, 'loans.override');
  return overrideReason;
}
