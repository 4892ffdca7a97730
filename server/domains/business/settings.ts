import { findCurrency } from '@erp/core/currencies';
import type { BusinessChanges } from '@erp/core/schemas/business';
import { eq } from 'drizzle-orm';
import { accountDays, businesses } from '../../db/schema';
import { refused } from '../../failure';
import type { Context } from '../shared/context';
import { hasRow, only } from '../shared/rows';
import { beginAccessChange } from './premises';

export const decimalsOf = (currency: string) => findCurrency(currency)?.decimals ?? 2;

export async function updateBusiness(ctx: Context, changes: BusinessChanges) {
  await beginAccessChange(ctx);
  const { currency = ctx.business.currency } = changes;
  const newCurrency = currency !== ctx.business.currency;
  if (newCurrency && (await hasRow(ctx, accountDays))) {
    throw refused('currency_fixed', 'The currency is fixed once anything is in the books', {
      field: 'currency',
    });
  }
  const decimals = newCurrency ? decimalsOf(currency) : ctx.business.decimals;
  return only(
    await ctx.db
      .update(businesses)
      .set({ ...changes, decimals })
      .where(eq(businesses.id, ctx.businessId))
      .returning(),
  );
}
