import { dec, ZERO, type Decimal, type DecimalLike } from '../money';

/** One day's moves of an item in a branch, added up. */
export interface DayMoves {
  /** Sold or used in production, less what came back. */
  used: DecimalLike;
  change: DecimalLike;
}

export interface StockDay {
  used: Decimal;
  opening: Decimal;
  closing: Decimal;
}

/** Works each day's stock out backwards from the present. Days without moves are gaps in `moves`. */
export function stockDays(moves: readonly (DayMoves | undefined)[], qtyNow: DecimalLike) {
  const days: StockDay[] = [];
  let closing = dec(qtyNow);
  for (const day of [...moves].reverse()) {
    const opening = day ? closing.minus(day.change) : closing;
    days.push({ used: day ? dec(day.used) : ZERO, opening, closing });
    closing = opening;
  }
  return days.reverse();
}

/** Each day's demand, leaving out the days on which there was nothing to sell. */
export function demandWhileStocked(days: readonly StockDay[]): number[] {
  const demand: number[] = [];
  let emptyDays = 0;
  for (const { used, opening, closing } of days) {
    const wasUsed = used.gt(ZERO);
    const wasEmpty = opening.lte(ZERO);
    if (wasEmpty && closing.plus(used).gt(opening)) emptyDays = 0;

    if (wasUsed) {
      // Selling on with no delivery shows that the shelf was not as empty as the books said.
      if (demand.length > 0) demand.push(...Array<number>(emptyDays).fill(0));
      demand.push(used.toNumber());
      emptyDays = 0;
    } else if (closing.lte(ZERO)) emptyDays++;
    else if (wasEmpty) emptyDays = 0;
    else demand.push(0);
  }
  return demand;
}
