import { dayIn } from '@erp/core/calendar';
import { purgeTime } from '@erp/core/rules/deletion';
import { eq } from 'drizzle-orm';
import { businesses, members, roles } from '../../db/schema';
import { noAccess } from '../../failure';
import { beginAccessChange, loadPremises } from '../business/premises';
import { selectMembers } from '../members/membership';
import { notify } from '../notifications/notify';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { own } from '../shared/rows';

/** The business as it stands once no other request, nor the purge, can change it. */
async function holdBusiness(ctx: Context) {
  if (!ctx.member.isOwner) throw noAccess();
  await beginAccessChange(ctx);
  const premises = await loadPremises(ctx);
  if (!premises) throw noAccess();
  return premises.business;
}

async function mark(ctx: Context, deletionRequestedAt: string | null) {
  await ctx.db
    .update(businesses)
    .set({ deletionRequestedAt })
    .where(eq(businesses.id, ctx.businessId));
  audit(ctx, {
    action: deletionRequestedAt ? 'business.deletion_requested' : 'business.deletion_cancelled',
    subjectId: ctx.businessId,
    subject: ctx.business.name,
  });
  return { ...ctx.business, deletionRequestedAt };
}

/** Mail reaches an Owner who does not open the app in time. */
async function warnOwners(ctx: Context) {
  const { name } = ctx.member;
  const due = dayIn(ctx.business.timeZone, new Date(purgeTime(ctx.now)));
  await notify(ctx, [
    {
      kind: 'deletion_requested',
      to: { anyOf: ['admin'] },
      except: [ctx.member.userId],
      values: { name, due },
      link: '/settings/deletion',
    },
  ]);
  const owners = await selectMembers(ctx).where(
    own(ctx, members, eq(roles.isOwner, true), eq(members.status, 'active')),
  );
  const subject = `${ctx.business.name} will be deleted on ${due}`;
  const text = `${name} asked for ${ctx.business.name} to be deleted. On ${due} all its data is erased for good.\n\nTo keep it, open Settings in Cloud Retail ERP and cancel the deletion before that day.`;
  for (const { email } of owners)
    ctx.afterCommit(({ mail }) => mail.send({ to: email, subject, text }));
}

export async function requestDeletion(ctx: Context) {
  const business = await holdBusiness(ctx);
  if (business.deletionRequestedAt) return business;
  await warnOwners(ctx);
  return mark(ctx, ctx.now);
}

export async function cancelDeletion(ctx: Context) {
  const business = await holdBusiness(ctx);
  return business.deletionRequestedAt ? mark(ctx, null) : business;
}
