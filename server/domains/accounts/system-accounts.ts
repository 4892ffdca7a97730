import {
  accountGroups,
  accountPurposes,
  accountTypes,
  systemAccounts,
  type AccountPurpose,
  type AccountType,
} from '@erp/core/chart-of-accounts';
import { LRUCache } from 'lru-cache';
import { v5 } from 'uuid';
import { accounts } from '../../db/schema';
import type { Transaction } from '../../db/transaction';

// Stored ids depend on this value: it must never change.
const ACCOUNT_NAMESPACE = '6f1d3c0e-52b7-4a8e-9c41-7be0a95d2f63';

const ids = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (name) => v5(name, ACCOUNT_NAMESPACE),
});

/** A system account's id follows from its business and purpose, so posting needs no look-up. */
export const accountIdOf = (
  { businessId }: { businessId: string },
  purpose: AccountPurpose | AccountType,
) => ids.memo(`${businessId} ${purpose}`);

export function createDefaultAccounts(tx: Transaction) {
  const groups = accountTypes.map((type) => ({
    id: accountIdOf(tx, type),
    type,
    ...accountGroups[type],
  }));
  const posted = accountPurposes.map((purpose) => {
    const account = systemAccounts[purpose];
    return {
      ...account,
      id: accountIdOf(tx, purpose),
      parentId: accountIdOf(tx, account.type),
      purpose,
    };
  });
  tx.stage.insert(accounts, [...groups, ...posted]);
}
