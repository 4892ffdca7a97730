import { round, type Decimal, type DecimalLike } from '@erp/core/money';
import { tooManyDecimals } from '@erp/core/schemas/common';
import { invalid } from '../../failure';
import type { Premises } from './context';

export const roundMoney = (ctx: Premises, value: DecimalLike) =>
  round(value, ctx.business.decimals);

/** An amount as it is stored and sent: rounded, with all the currency's decimals. */
export const money = (ctx: Premises, value: DecimalLike) =>
  roundMoney(ctx, value).toFixed(ctx.business.decimals);

/** An amount from a request, refused if the currency has no coin that small. */
export function readAmount(ctx: Premises, value: string, field: string): Decimal {
  const amount = roundMoney(ctx, value);
  if (amount.eq(value)) return amount;
  const { message, params } = tooManyDecimals(ctx.business.decimals);
  throw invalid(field, params.code, message, params);
}
