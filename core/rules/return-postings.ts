import { dec } from '../money';
import type { Return } from '../schemas/returns';
import { credit, debit, type Posting } from './postings';
import { costOfGoods } from './sale-postings';

type BookedReturn = Pick<
  Return,
  | 'branchId'
  | 'amount'
  | 'tax'
  | 'debtCancelled'
  | 'writeOffCancelled'
  | 'cashAmount'
  | 'cardAmount'
> & {
  lines: readonly { qty: string; cost: string; tracked: boolean; damaged: boolean }[];
};

/** The branch that takes a return pays and gets the goods; the one that sold them loses the profit. */
export function returnPostings(taken: BookedReturn, soldAt: string, places: number): Posting[] {
  const { branchId, lines } = taken;
  const sound = costOfGoods(
    lines.filter((line) => !line.damaged),
    places,
  );
  const damaged = costOfGoods(
    lines.filter((line) => line.damaged),
    places,
  );
  const loss = damaged.stocked.plus(damaged.absorbed);
  return [
    debit('sales', dec(taken.amount).minus(taken.tax), soldAt),
    debit('output_tax', taken.tax, soldAt),
    credit('receivable', taken.debtCancelled, soldAt),
    credit('bad_debts', taken.writeOffCancelled, soldAt),
    credit('cash', taken.cashAmount, branchId),
    credit('card_clearing', taken.cardAmount, branchId),
    debit('inventory', sound.stocked, branchId),
    debit('cost_absorbed', sound.absorbed, soldAt),
    debit('stock_loss', loss, branchId),
    credit('cogs', sound.stocked.plus(sound.absorbed).plus(loss), soldAt),
  ];
}
