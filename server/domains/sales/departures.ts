import { dec, divide, sum, ZERO, type Decimal } from '@erp/core/money';
import { priceCart } from '@erp/core/rules/cart';
import type { Actor } from '@erp/core/schemas/members';
import type { ExceptionKind, NewSale } from '@erp/core/schemas/sales';
import { forbidden, refused } from '../../failure';
import { can } from '../shared/access';
import type { Context } from '../shared/context';
import { groupBy } from '../shared/rows';
import type { HeldStock } from '../stock/hold';
import { findShortages, requireEnough } from '../stock/shortages';
import type { PricedSale } from './pricing';

/** A way in which a sale goes beyond what its seller may do, and what that was worth. */
export interface Departure {
  kind: ExceptionKind;
  item?: { id: string; name: string };
  qty?: string;
  value: Decimal;
}

function changedTerms({ business }: Context, sale: PricedSale): Departure[] {
  const found: Departure[] = sale.discount.gt(ZERO)
    ? [{ kind: 'discount', value: sale.discount }]
    : [];
  for (const { line, discount, tax } of sale.lines) {
    const { item, qty } = line;
    if (!item.priceAtTill && !dec(line.price).eq(item.price)) {
      found.push({ kind: 'price', item, qty, value: dec(item.price).minus(line.price).times(qty) });
    }
    const otherMode = sale.pricesIncludeTax !== business.pricesIncludeTax && !ZERO.eq(item.taxRate);
    if (otherMode || !dec(line.taxRate).eq(item.taxRate)) {
      const asListed = { ...line, discount: discount.toFixed(), taxRate: item.taxRate };
      const due = priceCart(
        { lines: [asListed], pricesIncludeTax: business.pricesIncludeTax },
        business.decimals,
      );
      found.push({ kind: 'tax', item, qty, value: due.tax.minus(tax) });
    }
  }
  return found;
}

function shortStock(ctx: Context, stock: HeldStock, input: NewSale, sale: PricedSale): Departure[] {
  const linesByItem = groupBy(sale.lines, ({ line }) => line.item);
  return findShortages(stock, input.branchId, input.lines).map(({ item, missing }) => {
    const lines = linesByItem.get(item) ?? [];
    const soldFor = sum(lines.map(({ total }) => total));
    const value = divide(
      soldFor.times(missing),
      sum(lines.map(({ line }) => line.qty)),
      ctx.business.decimals,
    );
    return { kind: 'short_stock', item, qty: missing.toFixed(), value };
  });
}

function refusalOf({ kind, item }: Departure) {
  const about = { details: { itemId: item?.id, name: item?.name } };
  if (!item) return forbidden('discount_not_allowed', 'You may not give a discount');
  if (kind === 'archived_item') return refused('item_archived', `${item.name} is archived`, about);
  return forbidden(`${kind}_not_allowed`, `You may not change the ${kind} of ${item.name}`, about);
}

/**
 * Refuses a sale that goes beyond its seller's rights. A queued sale has already happened, so its
 * departures are returned instead, for the exceptions list.
 */
export async function judgeSale(
  ctx: Context,
  seller: Actor,
  stock: HeldStock,
  input: NewSale,
  sale: PricedSale,
) {
  const mayOversell = can({ member: seller }, 'stock.adjust');
  const departures = [
    ...sale.lines
      .filter(({ line }) => line.item.archived)
      .map(({ line, total }): Departure => ({
        kind: 'archived_item',
        item: line.item,
        qty: line.qty,
        value: total,
      })),
    ...(can({ member: seller }, 'pos.discount') ? [] : changedTerms(ctx, sale)),
  ];
  if (input.queuedAt)
    return mayOversell ? departures : [...departures, ...shortStock(ctx, stock, input, sale)];

  if (departures[0]) throw refusalOf(departures[0]);
  if (!mayOversell) await requireEnough(ctx, stock, input.branchId, input.lines);
  return [];
}
