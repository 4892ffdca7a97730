import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { branches, businesses } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import type { BusinessContext, Premises } from '../shared/context';
import { own } from '../shared/rows';

export async function loadPremises(tx: Transaction): Promise<Premises | undefined> {
  const [business] = await tx.db.select().from(businesses).where(eq(businesses.id, tx.businessId));
  const all = await tx.db
    .select()
    .from(branches)
    .where(own(tx, branches))
    .orderBy(branches.position);
  return business && !business.purging ? { business, branches: all } : undefined;
}

/**
 * The first step of any change to the settings, branches, roles or members. It makes such changes
 * take turns, and has every server and device read them afresh.
 */
export async function beginAccessChange(ctx: BusinessContext) {
  await ctx.db
    .update(businesses)
    .set({ accessStamp: randomUUID() })
    .where(eq(businesses.id, ctx.businessId));
  ctx.announce({ topic: 'access' });
}
