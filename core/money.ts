import Big from 'big.js';

export type Decimal = Big;
/** A number here is a count or a constant; amounts and quantities travel as strings. */
export type DecimalLike = Decimal | string | number;

export const QUANTITY_PLACES = 3;
export const PRICE_PLACES = 4;
export const COST_PLACES = 6;

export const dec = (value: DecimalLike): Decimal => new Big(value);
export const ZERO = dec(0);

/** Rounds half away from zero. */
export const round = (value: DecimalLike, places: number) =>
  dec(value).round(places, Big.roundHalfUp);

// Its own constructor, so that setting the places of one division affects no other.
const Quotient = Big();

/** Divides and rounds in one step, so that nothing is rounded twice. */
export function divide(dividend: DecimalLike, divisor: DecimalLike, places: number): Decimal {
  Quotient.DP = places;
  return dec(new Quotient(dividend).div(divisor));
}

export const sum = (values: readonly DecimalLike[]) =>
  values.reduce<Decimal>((total, value) => total.plus(value), ZERO);

export const least = (first: DecimalLike, ...others: DecimalLike[]) =>
  others.reduce<Decimal>((low, value) => (low.gt(value) ? dec(value) : low), dec(first));

export const greatest = (first: DecimalLike, ...others: DecimalLike[]) =>
  others.reduce<Decimal>((high, value) => (high.lt(value) ? dec(value) : high), dec(first));

/** Splits an amount in proportion to the weights, by largest remainder, so the parts add up. */
export function spread(amount: Decimal, weights: readonly Decimal[], places: number): Decimal[] {
  const whole = sum(weights);
  if (amount.eq(ZERO) || whole.eq(ZERO)) return weights.map(() => ZERO);

  const minorUnit = dec(`1e-${places}`);
  const units = divide(amount, minorUnit, 0);
  const parts = weights.map((weight) => {
    const exact = units.times(weight);
    const remainder = exact.mod(whole);
    return { units: divide(exact.minus(remainder), whole, 0), remainder };
  });
  const leftOver = units.minus(sum(parts.map((part) => part.units))).toNumber();
  for (const part of [...parts].sort((a, b) => b.remainder.cmp(a.remainder)).slice(0, leftOver)) {
    part.units = part.units.plus(1);
  }
  return parts.map((part) => part.units.times(minorUnit));
}
