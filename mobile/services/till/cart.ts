import { dec, divide, least, sum, ZERO, type Decimal } from '@erp/core/money';
import { lineGross, priceCart } from '@erp/core/rules/cart';
import type { Business } from '@erp/core/schemas/business';
import type { CatalogueCustomer, CatalogueItem } from '@erp/core/schemas/catalogue';
import { MAX_LINES } from '@erp/core/schemas/common';
import { v4 as newId } from 'uuid';
import { CallFailure } from '../api/errors';
import type { Items } from './known-items';

export interface Discount {
  kind: 'amount' | 'percent';
  value: string;
}

export interface Line {
  key: string;
  item: CatalogueItem;
  qty: string;
  /** Given at the till, in place of the item's. */
  price?: string;
  discount?: Discount;
  /** From a scale's label, and so one parcel that nothing is added to. */
  weighed?: boolean;
}

export interface Cart {
  /** The id of the sale that it would make. Every change gives a new one. */
  id: string;
  lines: Line[];
  /** The line last added to. */
  latest?: string;
  discount?: Discount;
  customer?: CatalogueCustomer;
}

export const emptyCart = (): Cart => ({ id: newId(), lines: [] });

export const changeLine = (cart: Cart, key: string, changes: Partial<Line>): Cart => ({
  ...cart,
  lines: cart.lines.map((line) => (line.key === key ? { ...line, ...changes } : line)),
});

export function removeLine(cart: Cart, key: string): Cart {
  const lines = cart.lines.filter((line) => line.key !== key);
  return { ...cart, lines, discount: lines.length > 0 ? cart.discount : undefined };
}

/** Raises or lowers a line's quantity. With none left, the line goes. */
export function stepLine(cart: Cart, key: string, by: string): Cart {
  const qty = dec(cart.lines.find((line) => line.key === key)?.qty ?? 0).plus(by);
  return qty.gt(ZERO) ? changeLine(cart, key, { qty: qty.toFixed() }) : removeLine(cart, key);
}

const isPlain = ({ price, discount, weighed }: Omit<Line, 'key'>) =>
  !price && !discount && !weighed;

export function addLine(cart: Cart, added: Omit<Line, 'key'>): Cart {
  const same =
    isPlain(added) && cart.lines.find((line) => line.item.id === added.item.id && isPlain(line));
  if (same) return { ...stepLine(cart, same.key, added.qty), latest: same.key };
  if (cart.lines.length >= MAX_LINES) {
    throw new CallFailure(400, {
      code: 'cart_full',
      message: 'The cart is full',
      details: { max: MAX_LINES },
    });
  }
  const key = newId();
  return { ...cart, lines: [...cart.lines, { ...added, key }], latest: key };
}

/** What a discount takes off. An amount shrinks with what it is off. */
function amountOff(base: Decimal, discount: Discount | undefined, places: number) {
  if (!discount) return undefined;
  const { kind, value } = discount;
  return (
    kind === 'percent' ? divide(base.times(value), 100, places) : least(value, base)
  ).toFixed();
}

/** A cart with its totals, at the items' present prices and tax rates. */
export function billOf(
  cart: Cart,
  items: Pick<Items, 'byId'>,
  { decimals, pricesIncludeTax }: Business,
) {
  const lines = cart.lines.map((entered) => {
    const item = items.byId(entered.item.id) ?? entered.item;
    const terms = { qty: entered.qty, price: entered.price ?? item.price, taxRate: item.taxRate };
    const gross = lineGross(terms, decimals);
    const discount = amountOff(gross, entered.discount, decimals);
    return { entered, item, ...terms, discount, amount: gross.minus(discount ?? ZERO) };
  });
  const subtotal = sum(lines.map(({ amount }) => amount));
  const saleDiscount = amountOff(subtotal, cart.discount, decimals);
  const { tax, total } = priceCart({ lines, discount: saleDiscount, pricesIncludeTax }, decimals);
  return { cart, lines, subtotal, saleDiscount, pricesIncludeTax, tax, total };
}

export type Bill = ReturnType<typeof billOf>;
export type BillLine = Bill['lines'][number];
