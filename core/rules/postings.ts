import type { AccountPurpose } from '../chart-of-accounts';
import { dec, type Decimal, type DecimalLike } from '../money';

/** One line of a journal to be. */
export interface Posting {
  account: AccountPurpose | { id: string };
  /** A debit is positive, a credit negative. */
  amount: Decimal;
  branchId: string | null;
  costCenterId: string | null;
}

export const debit = (
  account: Posting['account'],
  amount: DecimalLike,
  branchId: string | null,
  costCenterId: string | null = null,
): Posting => ({ account, amount: dec(amount), branchId, costCenterId });

export const credit: typeof debit = (account, amount, branchId, costCenterId) =>
  debit(account, dec(amount).neg(), branchId, costCenterId);

export const swapSides = (postings: readonly Posting[]): Posting[] =>
  postings.map((posting) => ({ ...posting, amount: posting.amount.neg() }));

/** The account through which each way of paying goes. */
export const moneyAccounts = { cash: 'cash', bank: 'bank', card: 'card_clearing' } as const;
