import { dec, sum, type DecimalLike } from '@erp/core/money';
import { owedOn, undone, type Movement } from '@erp/core/rules/loans/schedule';
import { credit, debit } from '@erp/core/rules/postings';
import { eq } from 'drizzle-orm';
import { loans } from '../../db/schema';
import type { EmployeeRow } from '../employees/read';
import { postJournal } from '../journals/post';
import { notify } from '../notifications/notify';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { newId } from '../shared/rows';
import { journalHead } from './ledger';
import { isLeaver, openLoans, type LoanRow } from './rows';

function moveBalances(
  ctx: Context,
  loan: LoanRow,
  fromBranchId: string,
  { remaining, interestDue }: Record<'remaining' | 'interestDue', DecimalLike>,
) {
  if (fromBranchId === loan.branchId) return;
  postJournal(ctx, journalHead(loan, newId()), [
    debit('employee_loans', remaining, loan.branchId),
    credit('employee_loans', remaining, fromBranchId),
    debit('interest_receivable', interestDue, loan.branchId),
    credit('interest_receivable', interestDue, fromBranchId),
  ]);
}

/** An entry is reversed in the branch where it was booked, which its borrower may since have left. */
export function followReversal(
  ctx: Context,
  loan: LoanRow,
  entry: Movement,
  bookedIn = loan.branchId,
) {
  const { principal, interestCharged, interestCleared } = undone(entry);
  moveBalances(ctx, loan, bookedIn, {
    remaining: principal,
    interestDue: dec(interestCharged).minus(interestCleared),
  });
}

/** Loans move in the books with their borrower, and are brought up when the borrower leaves. */
export async function followEmployee(ctx: Context, before: EmployeeRow, after: EmployeeRow) {
  const open = await openLoans(ctx, eq(loans.employeeId, after.id));

  for (const loan of open)
    moveBalances(ctx, { ...loan, branchId: after.branchId }, before.branchId, loan);
  if (open[0] && isLeaver(after) && !isLeaver(before)) {
    await notify(ctx, [
      {
        kind: 'loan_leaver',
        to: { anyOf: ['loans.manage'], branchId: after.branchId },
        except: [ctx.member.userId],
        values: { name: after.name, owed: money(ctx, sum(open.map(owedOn))) },
        link: `/loans/${open[0].id}`,
      },
    ]);
  }
}
