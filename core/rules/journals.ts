import type { AccountPurpose } from '../chart-of-accounts';
import { sum, ZERO, type DecimalLike } from '../money';

const CONTROL_ACCOUNTS: readonly (AccountPurpose | null)[] = [
  'receivable',
  'inventory',
  'employee_loans',
];

/** An account that must equal its debts, stock or loans, so that only their documents post to it. */
export const isControlAccount = ({ purpose }: { purpose: AccountPurpose | null }) =>
  CONTROL_ACCOUNTS.includes(purpose);

export function journalTotals(lines: readonly { debit: DecimalLike; credit: DecimalLike }[]) {
  const debit = sum(lines.map((line) => line.debit));
  const credit = sum(lines.map((line) => line.credit));
  return {
    debit,
    credit,
    difference: debit.minus(credit).abs(),
    postable: debit.eq(credit) && debit.gt(ZERO),
  };
}
