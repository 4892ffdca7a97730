import { dayIn } from '@erp/core/calendar';
import type { Actor } from '@erp/core/schemas/members';
import type { NewSale } from '@erp/core/schemas/sales';
import { forbidden, notFound } from '../../failure';
import { findMemberByUser } from '../members/membership';
import { can } from '../shared/access';
import type { Context } from '../shared/context';

async function sellerOf(ctx: Context, { sellerId, queuedAt }: NewSale): Promise<Actor> {
  if (!sellerId || sellerId === ctx.member.userId) return ctx.member;
  if (!queuedAt || !can(ctx, 'pos.void')) {
    throw forbidden(
      'not_the_seller',
      "Only someone who may void can send another seller's queued sale",
    );
  }
  const seller = await findMemberByUser(ctx, sellerId);
  if (!seller) throw notFound('Seller', 'sellerId');
  return seller;
}

/** Who made a sale, and when: a queued one keeps its own time unless that is impossible. */
export async function originOf(ctx: Context, input: NewSale) {
  const seller = await sellerOf(ctx, input);
  const queuedAt = input.queuedAt ? new Date(input.queuedAt).toISOString() : null;
  return queuedAt && queuedAt <= ctx.now && queuedAt >= (seller.joinedAt ?? ctx.now)
    ? { seller, queuedAt, at: queuedAt, date: dayIn(ctx.business.timeZone, new Date(queuedAt)) }
    : { seller, queuedAt, at: ctx.now, date: ctx.today };
}
