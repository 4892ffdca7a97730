import type { AccountType } from '../chart-of-accounts';
import { dec, sum, type Decimal, type DecimalLike } from '../money';
import type { Account } from '../schemas/accounts';

/** A balance as people read it: income, liabilities and equity are positive when in credit. */
export const naturalBalance = (type: AccountType, balance: DecimalLike) =>
  type === 'asset' || type === 'expense' ? dec(balance) : dec(0).minus(balance);

export interface AccountNode {
  account: Account;
  depth: number;
  hasChildren: boolean;
  /** Its own balance and those of all the accounts under it. */
  total: Decimal;
}

/** The accounts with each parent before its children; siblings keep their order. */
export function accountTree(accounts: readonly Account[]): AccountNode[] {
  const childrenOf = new Map<string | null, Account[]>(accounts.map(({ id }) => [id, []]));
  childrenOf.set(null, []);
  for (const account of accounts) childrenOf.get(account.parentId)?.push(account);

  const nodes: AccountNode[] = [];
  function visit(account: Account, depth: number): Decimal {
    const children = childrenOf.get(account.id) ?? [];
    const node = { account, depth, hasChildren: children.length > 0, total: dec(account.balance) };
    nodes.push(node);
    node.total = node.total.plus(sum(children.map((child) => visit(child, depth + 1))));
    return node.total;
  }
  for (const root of childrenOf.get(null) ?? []) visit(root, 0);
  return nodes;
}
