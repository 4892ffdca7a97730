import type { AccountPurpose } from '../../chart-of-accounts';
import { dec, sum } from '../../money';
import { credit, debit, type Posting } from '../postings';
import type { Movement } from './schedule';

/** A movement's lines on the loan accounts. They leave over what was paid out or in. */
export const loanLines = (movement: Movement, branchId: string): Posting[] => [
  debit('employee_loans', movement.principal, branchId),
  debit(
    'interest_receivable',
    dec(movement.interestCharged).minus(movement.interestCleared),
    branchId,
  ),
  credit('interest_income', movement.interestCharged, branchId),
];

/** A movement's whole journal, with `against` on the other side. */
export function loanPostings(movement: Movement, branchId: string, against: AccountPurpose) {
  const lines = loanLines(movement, branchId);
  return [...lines, credit(against, sum(lines.map(({ amount }) => amount)), branchId)];
}
