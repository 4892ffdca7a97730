import { monthOf } from '@erp/core/calendar';
import { least, sum, ZERO } from '@erp/core/money';
import { seesSalaries } from '@erp/core/permissions';
import { nextInterest, owedOn } from '@erp/core/rules/loans/schedule';
import { earnings, payPeriod } from '@erp/core/rules/payslips';
import type { Settlement } from '@erp/core/schemas/loans';
import { eq } from 'drizzle-orm';
import { employees, loans } from '../../db/schema';
import { refused } from '../../failure';
import { findEmployee, requireNotSelf } from '../employees/read';
import { earnersIn } from '../payroll/calculate';
import { holdPayroll, runOf } from '../payroll/months';
import { requirePermission } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { only } from '../shared/rows';
import { recordEntry } from './ledger';
import { openLoans } from './rows';

async function payStillOpen(ctx: Context, employeeId: string, month: string) {
  const run = await runOf(ctx, month);
  if (run && run.status !== 'draft') return ZERO;
  const period = payPeriod(month, ctx.business, run?.chosenDays);
  return earnings(only(await earnersIn(ctx, period, eq(employees.id, employeeId))), period).earned;
}

/** Shares the final pay out over the leaver's loans, oldest first. */
async function workOut(ctx: Context, employeeId: string) {
  const employee = await findEmployee(ctx, employeeId);
  // The offer gives the final pay away.
  requirePermission(ctx, ...seesSalaries);
  if (!employee.leaveDate) throw refused('not_leaving', 'This employee has no leave date');

  const month = monthOf(employee.leaveDate);
  const finalPay = await payStillOpen(ctx, employeeId, month);
  let payLeft = finalPay;
  const shares = (await openLoans(ctx, eq(loans.employeeId, employeeId))).map((loan) => {
    const interest = finalPay.gt(ZERO) ? nextInterest(loan, ctx.business.decimals) : ZERO;
    const owed = owedOn(loan).plus(interest);
    const offered = least(owed, payLeft);
    payLeft = payLeft.minus(offered);
    const agreed = loan.settlement?.month === month && offered.eq(loan.settlement.amount);
    return { loan, owed, offered, toAgree: offered.gt(ZERO) && !agreed };
  });
  return { employee, month, finalPay, shares };
}

export async function getSettlement(ctx: Context, employeeId: string): Promise<Settlement> {
  const { employee, month, finalPay, shares } = await workOut(ctx, employeeId);
  const owed = sum(shares.map((share) => share.owed));
  const offered = sum(shares.map((share) => share.offered));
  return {
    employeeId,
    employeeName: employee.name,
    month,
    finalPay: money(ctx, finalPay),
    owed: money(ctx, owed),
    offered: money(ctx, offered),
    left: money(ctx, owed.minus(offered)),
    accepted: offered.gt(ZERO) && !shares.some(({ toAgree }) => toAgree),
    loans: shares.map((share) => ({
      ...share.loan,
      owed: money(ctx, share.owed),
      offered: money(ctx, share.offered),
    })),
  };
}

/** Raises each loan's instalment for the final month. The loans fall when that run is approved. */
export async function acceptSettlement(ctx: Context, employeeId: string, id: string) {
  holdPayroll(ctx);
  const { employee, month, shares } = await workOut(ctx, employeeId);
  requireNotSelf(ctx, employee);
  const open = shares.filter(({ toAgree }) => toAgree);
  if (open.length === 0) throw refused('nothing_to_settle', 'Final pay can settle nothing more');

  for (const { loan, offered } of open) {
    const settlement = { month, amount: money(ctx, offered) };
    await recordEntry(ctx, loan, { id, kind: 'settlement', terms: { settlement }, ...settlement });
  }
  return getSettlement(ctx, employeeId);
}
