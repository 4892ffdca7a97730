import { priceCart, splitPayment } from '@erp/core/rules/cart';
import type { NewSale } from '@erp/core/schemas/sales';
import { invalid } from '../../failure';
import { readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import type { HeldStock } from '../stock/hold';

/** Fills in what the request left to the items and the business, and works out every total. */
export function priceSale(ctx: Context, stock: HeldStock, input: NewSale) {
  for (const field of ['discount', 'cashAmount', 'cardAmount', 'tendered'] as const) {
    if (input[field]) readAmount(ctx, input[field], field);
  }
  const lines = input.lines.map(({ itemId, qty, price, discount, taxRate }, index) => {
    const item = stock.item(itemId, `lines.${index}.itemId`);
    if (discount) readAmount(ctx, discount, `lines.${index}.discount`);
    if (item.priceAtTill && !price) {
      throw invalid(`lines.${index}.price`, 'price_required', `${item.name} needs a price`, {
        name: item.name,
      });
    }
    return { item, qty, discount, price: price ?? item.price, taxRate: taxRate ?? item.taxRate };
  });

  const pricesIncludeTax = input.pricesIncludeTax ?? ctx.business.pricesIncludeTax;
  const cart = priceCart(
    { lines, discount: input.discount, pricesIncludeTax },
    ctx.business.decimals,
  );
  if (cart.excessDiscount) {
    throw invalid(cart.excessDiscount, 'discount_too_large', 'The discount is more than the price');
  }
  const paid = splitPayment(cart.total, input);
  if (!paid) {
    throw invalid(
      input.cardAmount ? 'cardAmount' : 'cashAmount',
      'paid_exceeds_total',
      'This is more than the total',
    );
  }
  return { ...cart, pricesIncludeTax, paid };
}

export type PricedSale = ReturnType<typeof priceSale>;
