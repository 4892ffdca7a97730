import { dec, divide, type DecimalLike } from '../money';

interface MeasureKind {
  unit: 'money' | 'count' | 'percent';
  better: 'higher' | 'lower';
  /** Builds up over a period, where the others are rates that can still turn either way. */
  cumulative?: true;
}

const kinds = {
  netSales: { unit: 'money', better: 'higher', cumulative: true },
  saleCount: { unit: 'count', better: 'higher', cumulative: true },
  salesPerDay: { unit: 'money', better: 'higher' },
  averageBasket: { unit: 'money', better: 'higher' },
  returnRate: { unit: 'percent', better: 'lower' },
  voidRate: { unit: 'percent', better: 'lower' },
  discountRate: { unit: 'percent', better: 'lower' },
  cashDifference: { unit: 'money', better: 'lower' },
  attendanceRate: { unit: 'percent', better: 'higher' },
  latenessRate: { unit: 'percent', better: 'lower' },
} satisfies Record<string, MeasureKind>;

export type Measure = keyof typeof kinds;
export const measureKinds: Record<Measure, MeasureKind> = kinds;
export const measures = Object.keys(kinds) as Measure[];

/** A measure that does not apply to a person is missing, never zero. */
export type Measured = Partial<Record<Measure, string>>;

type TradeAmount = `${'sold' | 'returned' | 'voided'}${'' | 'Tax'}` | 'discount';

/** One person's records over a stretch of days. Amounts of trade include tax. */
export interface Tallies {
  trade?: Record<TradeAmount, string> & Record<'saleCount' | 'voidCount' | 'daysSold', number>;
  attendance?: Record<'onTime' | 'late' | 'absent', number>;
  /** `difference` adds up overs and shorts alike, so that they never cancel out. */
  cashUps?: { count: number; difference: string };
}

interface Pricing {
  decimals: number;
  pricesIncludeTax: boolean;
}

const PERCENT_PLACES = 1;

const ratio = (part: DecimalLike, whole: DecimalLike, places: number) =>
  dec(whole).gt(0) ? divide(part, whole, places).toFixed(places) : undefined;
const percent = (part: DecimalLike, whole: DecimalLike) =>
  ratio(dec(part).times(100), whole, PERCENT_PLACES);

function measureTrade(
  trade: NonNullable<Tallies['trade']>,
  daysMarkedPresent: number,
  { decimals, pricesIncludeTax }: Pricing,
): Measured {
  const rung = dec(trade.sold).minus(trade.soldTax);
  const standing = rung.minus(trade.voided).plus(trade.voidedTax);
  const returned = dec(trade.returned).minus(trade.returnedTax);
  const net = standing.minus(returned);
  const saleCount = Math.max(trade.saleCount - trade.voidCount, 0);
  const beforeDiscount = dec(pricesIncludeTax ? trade.sold : rung).plus(trade.discount);
  return {
    netSales: net.toFixed(decimals),
    saleCount: String(saleCount),
    // Gaps in the attendance sheet must not flatter anyone: whoever sold was there.
    salesPerDay: ratio(net, Math.max(daysMarkedPresent, trade.daysSold), decimals),
    averageBasket: ratio(standing, saleCount, decimals),
    returnRate: percent(returned, standing),
    voidRate: percent(trade.voidCount, trade.saleCount),
    discountRate: percent(trade.discount, beforeDiscount),
  };
}

export function measure({ trade, attendance, cashUps }: Tallies, pricing: Pricing): Measured {
  const present = attendance ? attendance.onTime + attendance.late : 0;
  return {
    ...(trade && measureTrade(trade, present, pricing)),
    cashDifference: cashUps && ratio(cashUps.difference, cashUps.count, pricing.decimals),
    attendanceRate: attendance && percent(present, present + attendance.absent),
    latenessRate: attendance && percent(attendance.late, present),
  };
}

export type Medians = Partial<Record<Measure, { median: string; peers: number }>>;

/** Each measure's median over the people it applies to, where there are at least two. */
export function mediansOf(people: readonly Measured[], decimals: number): Medians {
  const medians: Medians = {};
  for (const name of measures) {
    const values = people.flatMap((person) => person[name] ?? []).map(dec);
    values.sort((a, b) => a.cmp(b));
    const peers = values.length;
    const [low, high] = [values[Math.ceil(peers / 2) - 1], values[Math.floor(peers / 2)]];
    if (peers < 2 || !low || !high) continue;
    const places = measureKinds[name].unit === 'money' ? decimals : PERCENT_PLACES;
    medians[name] = { median: divide(low.plus(high), 2, places).toFixed(places), peers };
  }
  return medians;
}

export interface Fact {
  measure: Measure;
  value: string;
  median: string | null;
  /** How many people the median is taken over. */
  peers: number;
  previous: string | null;
}

export const factsOf = (current: Measured, previous: Measured, medians: Medians) =>
  measures.flatMap((name): Fact[] => {
    const value = current[name];
    if (value === undefined) return [];
    const branch = medians[name] ?? { median: null, peers: 0 };
    return [{ measure: name, value, ...branch, previous: previous[name] ?? null }];
  });

/** The facts as their subject sees them. A median of two would give away the colleague's figure. */
export const withoutTellingMedians = (facts: readonly Fact[]) =>
  facts.map((fact) => (fact.peers > 2 ? fact : { ...fact, median: null }));

export function compareMeasure(name: Measure, value: string, other: string) {
  const order = dec(value).cmp(other);
  if (order === 0) return 'level';
  return order > 0 === (measureKinds[name].better === 'higher') ? 'better' : 'worse';
}
