import { sum, ZERO, type Decimal } from '@erp/core/money';
import { credit, debit } from '@erp/core/rules/postings';
import { saleReference } from '@erp/core/rules/sales';
import { sales } from '../../db/schema';
import { postJournal } from '../journals/post';
import { announceSales } from '../sales/record';
import { requireOpenBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { newId } from '../shared/rows';

interface OpeningDebt {
  customerId: string;
  /** Above zero, in the currency's decimals. */
  amount: Decimal;
  /** May be in the past. */
  dueDate: string;
}

/**
 * Books what customers already owed when the business came, against opening equity. Each is
 * collected like a credit sale, but has no number, revenue or seller.
 */
export function recordOpeningDebts(ctx: Context, branchId: string, debts: readonly OpeningDebt[]) {
  requireOpenBranch(ctx, branchId);
  const nothing = money(ctx, ZERO);
  const identified = debts.map((debt) => ({ ...debt, id: newId() }));
  const rows = identified.map(({ id, customerId, amount, dueDate }) => ({
    id,
    branchId,
    reference: saleReference(id),
    customerId,
    pricesIncludeTax: false,
    discount: nothing,
    tax: nothing,
    total: money(ctx, amount),
    payment: 'credit' as const,
    cashAmount: nothing,
    cardAmount: nothing,
    dueDate,
    paidAmount: nothing,
    writtenOff: nothing,
    status: 'open' as const,
    at: ctx.now,
    date: ctx.today,
  }));
  ctx.stage.insert(sales, rows);

  const owed = sum(rows.map(({ total }) => total));
  postJournal(ctx, { id: newId(), source: 'opening_debt', sourceId: null, memo: '' }, [
    debit('receivable', owed, branchId),
    credit('opening_equity', owed, branchId),
  ]);
  announceSales(ctx, branchId);
}
