import { dec, divide, round, spread, sum, ZERO, type Decimal } from '../money';

interface CartLine {
  qty: string;
  price: string;
  /** A percentage. */
  taxRate: string;
  discount?: string | undefined;
}

export interface Cart<Line extends CartLine> {
  lines: readonly Line[];
  discount?: string | undefined;
  pricesIncludeTax: boolean;
}

export const lineGross = (line: Pick<CartLine, 'qty' | 'price'>, places: number) =>
  round(dec(line.qty).times(line.price), places);

function taxOn(charged: Decimal, rate: string, included: boolean, places: number): Decimal {
  return divide(charged.times(rate), included ? dec(rate).plus(100) : 100, places);
}

/**
 * A sale's totals, for the till and the server alike. Each priced line's `discount` is its own
 * plus its share of the sale's. `excessDiscount` is the path of a discount above what it is off.
 */
export function priceCart<Line extends CartLine>(cart: Cart<Line>, places: number) {
  const saleDiscount = dec(cart.discount ?? ZERO);
  const before = cart.lines.map((line) => {
    const gross = lineGross(line, places);
    return { line, gross, left: gross.minus(line.discount ?? ZERO) };
  });
  const left = before.map((entry) => entry.left);
  const excessDiscount = findExcessDiscount(left, saleDiscount);
  const shares = excessDiscount ? [] : spread(saleDiscount, left, places);

  const lines = before.map(({ line, gross, left }, index) => {
    const charged = left.minus(shares[index] ?? ZERO);
    const tax = taxOn(charged, line.taxRate, cart.pricesIncludeTax, places);
    const total = cart.pricesIncludeTax ? charged : charged.plus(tax);
    return { line, gross, discount: gross.minus(charged), tax, total };
  });
  return {
    lines,
    gross: sum(lines.map((line) => line.gross)),
    discount: sum(lines.map((line) => line.discount)),
    tax: sum(lines.map((line) => line.tax)),
    total: sum(lines.map((line) => line.total)),
    excessDiscount,
  };
}

function findExcessDiscount(left: Decimal[], saleDiscount: Decimal): string | null {
  const index = left.findIndex((amount) => amount.lt(ZERO));
  if (index >= 0) return `lines.${index}.discount`;
  return saleDiscount.gt(sum(left)) ? 'discount' : null;
}

interface Tender {
  payment: 'cash' | 'card' | 'credit';
  cashAmount?: string | undefined;
  cardAmount?: string | undefined;
}

/** How a total is met: `payment` takes what the stated parts leave. Null if they exceed it. */
export function splitPayment(total: Decimal, tender: Tender) {
  const cash = dec(tender.cashAmount ?? ZERO);
  const card = dec(tender.cardAmount ?? ZERO);
  const rest = total.minus(cash).minus(card);
  if (rest.lt(ZERO)) return null;
  const parts = { cash, card, credit: ZERO };
  parts[tender.payment] = parts[tender.payment].plus(rest);
  return parts;
}
