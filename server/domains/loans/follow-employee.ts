import { sum } from '@erp/core/money';
import { owedOn } from '@erp/core/rules/loans/schedule';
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
import { isLeaver, openLoans } from './rows';

/** Loans move in the books with their borrower, and are brought up when the borrower leaves. */
export async function followEmployee(ctx: Context, before: EmployeeRow, after: EmployeeRow) {
  const open = await openLoans(ctx, eq(loans.employeeId, after.id));

  for (const loan of after.branchId === before.branchId ? [] : open) {
    postJournal(ctx, journalHead(loan, newId()), [
      debit('employee_loans', loan.remaining, after.branchId),
      credit('employee_loans', loan.remaining, before.branchId),
      debit('interest_receivable', loan.interestDue, after.branchId),
      credit('interest_receivable', loan.interestDue, before.branchId),
    ]);
  }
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
