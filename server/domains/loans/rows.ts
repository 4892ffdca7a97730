import { monthOf } from '@erp/core/calendar';
import type { LoanFault } from '@erp/core/rules/loans/faults';
import { loanFaults } from '@erp/core/rules/loans/faults';
import type { LoanStatus, PayWindow } from '@erp/core/schemas/loans';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { employees, loanKinds, loans } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { notFound, refused } from '../../failure';
import { requireNotSelf } from '../employees/read';
import { holdPayroll } from '../payroll/months';
import { requireBranch } from '../shared/access';
import { readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import { byId, own } from '../shared/rows';

export const selectLoans = (tx: Transaction) =>
  tx.db
    .select({
      ...getTableColumns(loans),
      kindName: loanKinds.name,
      employeeName: employees.name,
      branchId: employees.branchId,
      userId: employees.userId,
      leaveDate: employees.leaveDate,
      active: employees.active,
    })
    .from(loans)
    .innerJoin(employees, own(tx, employees, eq(employees.id, loans.employeeId)))
    .innerJoin(loanKinds, own(tx, loanKinds, eq(loanKinds.id, loans.kindId)));

/** A loan, with what is needed of its kind and its borrower. */
export type LoanRow = Awaited<ReturnType<typeof selectLoans>>[number];

/** Oldest first, the order in which pay meets them. */
export const openLoans = (tx: Transaction, condition?: SQL) =>
  selectLoans(tx)
    .where(own(tx, loans, eq(loans.status, 'open'), condition))
    .orderBy(loans.paidOutOn, loans.number);

export async function findLoan(tx: Transaction, id: string) {
  const [loan] = await selectLoans(tx).where(byId(tx, loans, id));
  if (!loan) throw notFound('Loan');
  return loan;
}

/** A loan that the caller is about to decide or change on the business's behalf. */
export async function holdLoan(ctx: Context, id: string) {
  holdPayroll(ctx);
  const loan = await findLoan(ctx, id);
  requireBranch(ctx, loan.branchId);
  requireNotSelf(ctx, loan);
  return loan;
}

export function requireStatus({ status }: LoanRow, ...allowed: readonly LoanStatus[]) {
  if (allowed.includes(status)) return;
  throw refused(
    'loan_status',
    `This cannot be done to a loan that is ${status.replace('_', ' ')}`,
    {
      details: { status },
    },
  );
}

export const payWindowOf = ({ leaveDate, active }: LoanRow, after: string | null): PayWindow => ({
  after,
  until: leaveDate && monthOf(leaveDate),
  stopped: !active && !leaveDate,
});

export const isLeaver = ({ leaveDate, active }: Pick<LoanRow, 'leaveDate' | 'active'>) =>
  leaveDate !== null || !active;

export function unlessFault<Result extends object>(result: Result | LoanFault): Result {
  if (!('fault' in result)) return result;
  throw refused(result.fault, loanFaults[result.fault], { field: result.field });
}

const amountFields = ['amount', 'monthlyDeduction', 'remaining'] as const;

/** Refuses any amount of a request that the currency has no coin for. */
export function requireCoins(
  ctx: Context,
  input: object & Partial<Record<(typeof amountFields)[number], string>>,
) {
  for (const field of amountFields) {
    if (input[field]) readAmount(ctx, input[field], field);
  }
}
