import { dec, least, sum, ZERO, type Decimal } from '../money';
import type { DebtPayment } from '../schemas/debts';
import { credit, debit, moneyAccounts, type Posting } from './postings';

interface Debt {
  branchId: string;
  total: string;
  paidAmount: string;
}

export interface Allocation<Sale extends Debt = Debt> {
  sale: Sale;
  amount: Decimal;
}

export const owedOn = (sale: Debt) => dec(sale.total).minus(sale.paidAmount);

/** Meets the debts in the order given, until the amount runs out. */
export function allocate<Sale extends Debt>(amount: Decimal, debts: readonly Sale[]) {
  let left = amount;
  return debts.flatMap((sale): Allocation<Sale>[] => {
    const share = least(left, owedOn(sale));
    left = left.minus(share);
    return share.gt(ZERO) ? [{ sale, amount: share }] : [];
  });
}

export const settlementPostings = (
  { method, branchId }: Pick<DebtPayment, 'method' | 'branchId'>,
  allocations: readonly Allocation[],
): Posting[] => [
  debit(
    method === 'write_off' ? 'bad_debts' : moneyAccounts[method],
    sum(allocations.map(({ amount }) => amount)),
    branchId,
  ),
  ...allocations.map(({ sale, amount }) => credit('receivable', amount, sale.branchId)),
];
