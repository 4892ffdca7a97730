import { dec, round, sum, type Decimal, type DecimalLike } from '../money';
import { credit, debit, type Posting } from './postings';

interface CostedLine {
  qty: DecimalLike;
  cost: string;
  tracked: boolean;
}

/** What the goods cost, rounded once a document. An untracked item's cost never touches inventory. */
export function costOfGoods(lines: readonly CostedLine[], places: number) {
  const worth = (tracked: boolean) =>
    round(
      sum(
        lines
          .filter((line) => line.tracked === tracked)
          .map((line) => dec(line.qty).times(line.cost)),
      ),
      places,
    );
  return { stocked: worth(true), absorbed: worth(false) };
}

interface BookedSale {
  branchId: string;
  total: Decimal;
  tax: Decimal;
  paid: { cash: Decimal; card: Decimal; credit: Decimal };
  lines: readonly CostedLine[];
}

export function salePostings(
  { branchId, total, tax, paid, lines }: BookedSale,
  places: number,
): Posting[] {
  const { stocked, absorbed } = costOfGoods(lines, places);
  return [
    debit('cash', paid.cash, branchId),
    debit('card_clearing', paid.card, branchId),
    debit('receivable', paid.credit, branchId),
    credit('sales', total.minus(tax), branchId),
    credit('output_tax', tax, branchId),
    debit('cogs', stocked.plus(absorbed), branchId),
    credit('inventory', stocked, branchId),
    credit('cost_absorbed', absorbed, branchId),
  ];
}
