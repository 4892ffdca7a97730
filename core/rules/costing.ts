import { COST_PLACES, divide, ZERO, type Decimal } from '../money';

interface Holding {
  qty: Decimal;
  cost: Decimal;
}

/**
 * An item's moving average after a move at a stated cost. Where no average exists (oversold stock,
 * or a reversal that takes out more value than is left), the cost is set outright, and
 * `correction` is what the inventory account must gain, against cost of goods, to match.
 */
export function averageIn(held: Holding, move: Holding, costIfEmptied = held.cost) {
  const qty = held.qty.plus(move.qty);
  const value = held.qty.times(held.cost).plus(move.qty.times(move.cost));
  if (held.qty.gt(ZERO) && qty.gt(ZERO) && value.gte(ZERO)) {
    return { cost: divide(value, qty, COST_PLACES), correction: ZERO };
  }
  const cost = move.qty.gt(ZERO) ? move.cost : costIfEmptied;
  return { cost, correction: qty.times(cost).minus(value) };
}
