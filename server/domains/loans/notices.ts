import type { NoticeKind } from '@erp/core/notices/kinds';
import { seesLoans, type Permission } from '@erp/core/permissions';
import { owedOn } from '@erp/core/rules/loans/schedule';
import type { LoanEntryKind } from '@erp/core/schemas/loans';
import { notify, type Notice } from '../notifications/notify';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import type { LoanRow } from './rows';

/** Each step's notice, and who is to act on it. Without a permission it goes to the borrower. */
const notices: Record<LoanEntryKind, [NoticeKind, Permission?]> = {
  requested: ['loan_requested', 'loans.approve'],
  offered: ['loan_offered'],
  declined: ['loan_declined'],
  accepted: ['loan_accepted', 'loans.manage'],
  cancelled: ['loan_cancelled', 'loans.approve'],
  payout: ['loan_paid_out'],
  top_up: ['loan_paid_out'],
  deduction: ['loan_repaid'],
  repayment: ['loan_repaid'],
  write_off: ['loan_written_off'],
  reversal: ['loan_corrected'],
  opening: ['loan_rescheduled'],
  skip: ['loan_rescheduled'],
  pause: ['loan_rescheduled'],
  resume: ['loan_rescheduled'],
  instalment: ['loan_rescheduled'],
  settlement: ['loan_rescheduled'],
};

interface Step {
  kind: LoanEntryKind;
  amount?: string;
  reason?: string | null;
}

export function noticeOf(ctx: Context, loan: LoanRow, step: Step): Notice {
  const [kind, permission] = notices[step.kind];
  return {
    kind: loan.status === 'settled' ? 'loan_settled' : kind,
    to: permission ? { anyOf: [permission], branchId: loan.branchId } : { userIds: [loan.userId] },
    except: permission ? [ctx.member.userId] : [],
    values: {
      name: loan.employeeName,
      number: loan.number,
      amount: money(ctx, step.amount ?? loan.amount),
      instalment: loan.monthlyDeduction,
      owed: money(ctx, owedOn(loan)),
      reason: step.reason ?? null,
    },
    link: `/loans/${loan.id}`,
  };
}

export function tellOf(ctx: Context, loan: LoanRow, step: Step) {
  ctx.announce({ topic: 'loans' }, { anyOf: seesLoans, branchId: loan.branchId });
  if (loan.userId) ctx.announce({ topic: 'loans' }, { userIds: [loan.userId] });
  return notify(ctx, [noticeOf(ctx, loan, step)]);
}
