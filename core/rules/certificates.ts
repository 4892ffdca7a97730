import { dec, divide, sum, type DecimalLike } from '../money';

interface Progress {
  qty: string;
  rate: string;
  cumPercent: DecimalLike;
}

/** The cumulative figure is rounded before the earlier ones are taken off, so 100% is the BOQ exactly. */
export function certificateAmounts(
  lines: readonly Progress[],
  billed: DecimalLike,
  places: number,
) {
  const earned = sum(
    lines.map(({ qty, rate, cumPercent }) => dec(qty).times(rate).times(cumPercent)),
  );
  const toDate = divide(earned, 100, places);
  return {
    previous: dec(billed).toFixed(places),
    amount: toDate.minus(billed).toFixed(places),
    toDate: toDate.toFixed(places),
  };
}
