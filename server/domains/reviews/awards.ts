import { firstDayOf, lastDayOf } from '@erp/core/calendar';
import { seesSalaries } from '@erp/core/permissions';
import { isFinished, isShared } from '@erp/core/rules/review-access';
import type { AwardApproval, NewAward } from '@erp/core/schemas/review-outcomes';
import { employees, reviewAwards, reviews } from '../../db/schema';
import { refused } from '../../failure';
import { grantBonus, grantRaise, salaryOf } from '../employees/pay';
import { requireEmployed } from '../employees/read';
import { notify } from '../notifications/notify';
import { holdPayroll, requireOpenFrom, requireOpenMonth } from '../payroll/months';
import { announceAbout } from '../performance/people';
import { can, requireBranch, worksIn } from '../shared/access';
import { money, readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow } from '../shared/rows';
import { amountOf, awardsOf, findAward, showAward } from './read-awards';
import { beginStep, findReview } from './standing';

async function requirePayable(
  ctx: Context,
  employeeId: string,
  { kind, month }: Pick<NewAward, 'kind' | 'month'>,
) {
  await (kind === 'raise' ? requireOpenFrom : requireOpenMonth)(ctx, month);
  const employee = await findRow(ctx, employees, employeeId, 'Employee');
  requireEmployed(employee, firstDayOf(month), lastDayOf(month), 'month');
}

export async function proposeAward(ctx: Context, reviewId: string, input: NewAward) {
  const review = await beginStep(ctx, reviewId, 'proposeAward');
  const amount = input.amount && money(ctx, readAmount(ctx, input.amount, 'amount'));
  await requirePayable(ctx, review.employeeId, input);
  const earlier = (await awardsOf(ctx, reviewId)).filter(({ kind }) => kind === input.kind);
  if (earlier.some(({ status }) => status === 'proposed' || status === 'approved')) {
    throw refused('award_exists', `This review already has a ${input.kind}`, { field: 'kind' });
  }

  const proposedBy = ctx.member.userId;
  ctx.stage.insert(reviewAwards, [
    { ...input, amount, reviewId, status: 'proposed', proposedAt: ctx.now, proposedBy },
  ]);
  const award = await findAward(ctx, input.id);
  announceAbout(ctx, award, 'private');
  await notify(ctx, [
    {
      kind: 'award_proposed',
      to: { anyOf: seesSalaries, branchId: award.branchId },
      except: [proposedBy, award.userId],
      values: { name: award.employeeName },
      link: '/reviews/awards',
    },
  ]);
  return showAward(ctx, award);
}

function requireUndecided({ status }: { status: string }) {
  if (status !== 'proposed') throw refused('award_decided', 'This has been decided already');
}

export async function approveAward(ctx: Context, id: string, input: AwardApproval) {
  holdPayroll(ctx);
  const award = await findAward(ctx, id);
  const { kind, employeeId, reviewId } = award;
  requireBranch(ctx, award.branchId);
  requireUndecided(award);
  const review = await findRow(ctx, reviews, reviewId, 'Review', { lock: true });
  if (!isFinished(review)) throw refused('review_reopened', 'Its review has been reopened');

  const { month = award.month } = input;
  await requirePayable(ctx, employeeId, { kind, month });
  const amount = amountOf(ctx, { ...award, salary: await salaryOf(ctx, employeeId, month) });
  await (kind === 'raise' ? grantRaise : grantBonus)(ctx, employeeId, { id, month, amount });
  const decidedBy = ctx.member.userId;
  ctx.stage.upsert(reviewAwards, [{ ...award, status: 'approved', month, amount, decidedBy }]);

  announceAbout(ctx, award, isShared(review) ? 'open' : 'private');
  const news = {
    values: { name: award.employeeName, month },
    link: `/reviews/${reviewId}`,
    except: [decidedBy],
  };
  await notify(ctx, [
    { ...news, kind: 'award_approved', to: { userIds: [award.proposedBy] } },
    { ...news, kind: 'award_granted', to: { userIds: isShared(review) ? [award.userId] : [] } },
  ]);
  return showAward(ctx, await findAward(ctx, id));
}

/** An approver declines a proposal, and whoever handles its review can withdraw it. */
export async function declineAward(ctx: Context, id: string, declineReason: string) {
  holdPayroll(ctx);
  const award = await findAward(ctx, id);
  const approver = can(ctx, ...seesSalaries) && worksIn(ctx, award.branchId);
  if (!approver) await findReview(ctx, award.reviewId);
  requireUndecided(award);

  const decidedBy = ctx.member.userId;
  ctx.stage.upsert(reviewAwards, [{ ...award, status: 'declined', declineReason, decidedBy }]);
  announceAbout(ctx, award, 'private');
  await notify(ctx, [
    {
      kind: 'award_declined',
      to: { userIds: [award.proposedBy] },
      except: [decidedBy],
      values: { name: award.employeeName },
      link: `/reviews/${award.reviewId}`,
    },
  ]);
  return showAward(ctx, await findAward(ctx, id));
}
