import Big from 'big.js';
import { dec, greatest, least, ZERO, type Decimal, type DecimalLike } from '../money';

/** An item in one branch. */
interface Position {
  qty: DecimalLike;
  reorderLevel: DecimalLike | null;
  targetLevel: DecimalLike | null;
  dailyDemand: DecimalLike | null;
  leadTimeDays: number;
}

const roundUp = (value: Decimal) => value.round(0, Big.roundUp);
const roundDown = (value: Decimal) => value.round(0, Big.roundDown);
const leadTimeDemand = ({ dailyDemand, leadTimeDays }: Position) =>
  dec(dailyDemand ?? 0).times(leadTimeDays);

/** The target that was set, if above the level. Else the level again, or a lead time's use, on top. */
export function targetOf(position: Position): Decimal {
  const level = dec(position.reorderLevel ?? 0);
  if (position.targetLevel !== null && level.lt(position.targetLevel)) {
    return dec(position.targetLevel);
  }
  return level.plus(greatest(level, roundUp(leadTimeDemand(position)), 1));
}

/** Up to the target, less what is on order, in whole packs. */
export function orderQty(position: Position & { onOrder: DecimalLike; packSize: DecimalLike }) {
  const { qty, onOrder, packSize } = position;
  const missing = greatest(targetOf(position).minus(qty).minus(onOrder), ZERO);
  const loose = missing.mod(packSize);
  return loose.eq(ZERO) ? missing : missing.minus(loose).plus(packSize);
}

/** The whole units that a branch can give and still be above its level, with its lead time covered. */
export function spareQty(position: Position): Decimal {
  const qty = dec(position.qty);
  const unneeded = roundDown(qty.minus(leadTimeDemand(position)));
  const aboveLevel =
    position.reorderLevel === null ? qty : roundUp(qty.minus(position.reorderLevel)).minus(1);
  return greatest(ZERO, least(unneeded, aboveLevel));
}

/** A transfer from the branch that can spare the most, if any can and any is wanted. */
export function bestTransfer<Source extends Position>(
  needy: Position & { onOrder: DecimalLike },
  sources: readonly Source[],
) {
  const gap = dec(needy.reorderLevel ?? 0).minus(needy.qty);
  const toClearLevel = gap.lt(ZERO) ? ZERO : roundDown(gap).plus(1);
  const wanted = greatest(orderQty({ ...needy, packSize: 1 }), toClearLevel);
  const [best] = sources
    .map((source) => ({ source, spare: spareQty(source) }))
    .sort((a, b) => b.spare.cmp(a.spare));
  const qty = least(wanted, best?.spare ?? ZERO);
  return best && qty.gt(ZERO) ? { source: best.source, qty, resolves: qty.gt(gap) } : null;
}
