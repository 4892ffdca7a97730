import { dec, greatest, round, sum, ZERO, type Decimal, type DecimalLike } from '../money';
import { credit, debit, type Posting } from './postings';

interface CountedLine {
  systemQty: DecimalLike;
  countedQty: DecimalLike;
  explainedQty?: DecimalLike;
}

/** What a line adds to stock. It is a difference, so that sales made since the count still count. */
export const adjustmentOf = ({ systemQty, countedQty, explainedQty = ZERO }: CountedLine) =>
  dec(countedQty).minus(systemQty).plus(explainedQty);

export const unexplainedLoss = (line: CountedLine) => greatest(adjustmentOf(line).neg(), ZERO);

/** What a count's differences are worth, each side rounded once. */
export function valueCount(
  lines: readonly (CountedLine & { cost: DecimalLike })[],
  places: number,
) {
  const values = lines.map((line) => adjustmentOf(line).times(line.cost));
  return {
    loss: round(sum(values.filter((value) => value.lt(ZERO))).abs(), places),
    gain: round(sum(values.filter((value) => value.gt(ZERO))), places),
  };
}

export const countPostings = (
  branchId: string,
  { loss, gain }: { loss: Decimal; gain: Decimal },
): Posting[] => [
  debit('stock_loss', loss, branchId),
  debit('inventory', gain.minus(loss), branchId),
  credit('stock_gain', gain, branchId),
];

/**
 * Goods that a count wrote off as `loss` had been sold. The late sale takes them out of inventory
 * again at today's `worth`, so that is put back, and they cost what they did when they left.
 */
export const explainedLossPostings = (
  branchId: string,
  { loss, worth }: { loss: Decimal; worth: Decimal },
): Posting[] => [
  debit('inventory', worth, branchId),
  debit('cogs', loss.minus(worth), branchId),
  credit('stock_loss', loss, branchId),
];
