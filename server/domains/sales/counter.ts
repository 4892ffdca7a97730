import type { NewSale } from '@erp/core/schemas/sales';
import { and, eq, max, sql } from 'drizzle-orm';
import { prepared } from '../../db/connection';
import { sales } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { holdStock, type HeldStock } from '../stock/hold';

const lastNumber = prepared((db) =>
  db
    .select({ number: max(sales.number) })
    .from(sales)
    .where(
      and(
        eq(sales.businessId, sql.placeholder('businessId')),
        eq(sales.branchId, sql.placeholder('branchId')),
      ),
    )
    .prepare('last_sale_number'),
);

export interface Counter {
  stock: HeldStock;
  takeNumber: (branchId: string) => number;
}

/** Reads all that some sales need in one round trip. Holding a branch's stock also guards its numbers. */
export async function holdCounter(tx: Transaction, wanted: NewSale[]): Promise<Counter> {
  const branchIds = [...new Set(wanted.map(({ branchId }) => branchId))];
  const lines = wanted.flatMap(({ branchId, lines }) =>
    lines.map(({ itemId }) => ({ itemId, onlyIn: branchId })),
  );
  const [stock, ...lasts] = await Promise.all([
    holdStock(tx, branchIds, lines),
    ...branchIds.map((branchId) =>
      lastNumber(tx.db).execute({ businessId: tx.businessId, branchId }),
    ),
  ]);
  const numbers = new Map(
    branchIds.map((branchId, index) => [branchId, lasts[index]?.[0]?.number]),
  );
  return {
    stock,
    takeNumber(branchId) {
      const number = (numbers.get(branchId) ?? 0) + 1;
      numbers.set(branchId, number);
      return number;
    },
  };
}
