import { monthOf } from '@erp/core/calendar';
import { sum } from '@erp/core/money';
import { lentOn, planLoan } from '@erp/core/rules/loans/plan';
import { scheduleOf, STILL } from '@erp/core/rules/loans/schedule';
import type { LoanProposal, NewLoan } from '@erp/core/schemas/loan-requests';
import { max } from 'drizzle-orm';
import { loans } from '../../db/schema';
import { invalid, refused } from '../../failure';
import { findEmployee, requireNotSelf, type EmployeeRow } from '../employees/read';
import { holdPayroll } from '../payroll/months';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { only, own } from '../shared/rows';
import { chooseKind } from './kinds';
import { recordEntry } from './ledger';
import { requireWithinPolicy } from './policy';
import { getLoan } from './read';
import { requireCoins, unlessFault, type LoanRow } from './rows';

export function termsOf(ctx: Context, proposal: LoanProposal & Pick<NewLoan, 'remaining'>) {
  requireCoins(ctx, proposal);
  const startMonth = proposal.startMonth ?? monthOf(ctx.today);
  return unlessFault(planLoan({ ...proposal, startMonth }, ctx.business.decimals));
}

export function previewLoan(ctx: Context, proposal: LoanProposal) {
  const terms = termsOf(ctx, proposal);
  const schedule = scheduleOf(lentOn(terms), ctx.business.decimals);
  const totalInterest = money(ctx, sum(schedule.map(({ interest }) => interest)));
  return { monthlyDeduction: terms.monthlyDeduction, totalInterest, schedule };
}

/** No new money goes to someone whose pay has ended. */
export function requireStillEmployed(
  ctx: Context,
  { active, leaveDate, employeeName: name }: LoanRow,
) {
  if (active && (leaveDate ?? ctx.today) >= ctx.today) return;
  throw refused('borrower_left', `${name} no longer works here`, { details: { name } });
}

/** A loan on which nothing is owed yet. It is stored with its first entry. */
export async function draftLoan(
  ctx: Context,
  employee: EmployeeRow,
  input: Omit<NewLoan, 'employeeId' | 'paidFrom'>,
): Promise<LoanRow> {
  const kind = await chooseKind(ctx, input.kindId);
  const { last } = only(
    await ctx.db
      .select({ last: max(loans.number) })
      .from(loans)
      .where(own(ctx, loans)),
  );
  const { annualRate = kind.annualRate, method = kind.method } = input;
  const { businessId, branchId, userId, leaveDate, active } = employee;
  return {
    ...lentOn(termsOf(ctx, { ...input, annualRate, method }), '0'),
    ...{ businessId, branchId, userId, leaveDate, active },
    id: input.id,
    number: (last ?? 0) + 1,
    employeeId: employee.id,
    employeeName: employee.name,
    kindId: kind.id,
    kindName: kind.name,
    status: 'requested',
    purpose: input.purpose ?? null,
    paidOutOn: null,
    entryCount: 0,
  };
}

type Lending = Pick<NewLoan, 'id' | 'paidFrom' | 'remaining' | 'paidOutOn' | 'overrideReason'>;

export function lend(ctx: Context, loan: LoanRow, lending: Lending) {
  const {
    id,
    paidFrom,
    overrideReason,
    remaining: amount = loan.amount,
    paidOutOn = ctx.today,
  } = lending;
  const running = paidFrom === 'opening';
  return recordEntry(
    ctx,
    { ...loan, paidOutOn },
    {
      id,
      kind: running ? 'opening' : 'payout',
      amount,
      movement: { ...STILL, principal: amount },
      overrideReason,
    },
    running ? 'opening_equity' : paidFrom,
  );
}

/** A loan that is paid out now, or one that was already running, to which no policy applies. */
export async function recordLoan(ctx: Context, input: NewLoan) {
  holdPayroll(ctx);
  const employee = await findEmployee(ctx, input.employeeId, 'employeeId');
  requireNotSelf(ctx, employee);
  if (input.paidOutOn && input.paidOutOn > ctx.today) {
    throw invalid('paidOutOn', 'paid_out_later', 'A running loan was paid out today or earlier');
  }
  const loan = await draftLoan(ctx, employee, input);

  let overrideReason = null;
  if (input.paidFrom !== 'opening') {
    requireStillEmployed(ctx, loan);
    overrideReason = await requireWithinPolicy(ctx, loan, lentOn(loan), input.overrideReason);
  }
  await lend(ctx, loan, { ...input, overrideReason });
  return getLoan(ctx, loan.id);
}
