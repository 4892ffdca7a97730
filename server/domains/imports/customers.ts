import { dec } from '@erp/core/money';
import type { CustomerValues } from '@erp/core/rules/imports/people';
import type { PlannedRow } from '@erp/core/rules/imports/plan';
import { and, eq, ne, sql } from 'drizzle-orm';
import { customers, sales } from '../../db/schema';
import { saveCustomers } from '../customers/customers';
import { recordOpeningDebts } from '../debts/opening';
import { inBranches } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, idsOf, indexBy, own, total } from '../shared/rows';
import { describe, differences, type Importer, type RowOutcome } from './importer';

/** Those of the customers who ever owed anything, with what they owe in the caller's branches. */
async function debtorsAmong(ctx: Context, ids: string[]) {
  const counts = and(eq(sales.status, 'open'), inBranches(ctx, sales.branchId));
  const owed = total(sql`case when ${counts} then ${sales.total} - ${sales.paidAmount} end`);
  const onCredit = and(eq(sales.payment, 'credit'), ne(sales.status, 'void'));
  const debtors = await ctx.db
    .select({ id: sales.customerId, owed })
    .from(sales)
    .where(own(ctx, sales, anyOf(sales.customerId, ids), onCredit))
    .groupBy(sales.customerId);
  return new Map(debtors.map((debtor) => [debtor.id, debtor.owed]));
}

/** A file gives a customer their first debt. After that, sales and payments are the truth. */
function compareCustomer(
  { row, id, values: { debt = '0', dueDate, ...given } }: PlannedRow<CustomerValues>,
  before: typeof customers.$inferSelect | undefined,
  owed: string | undefined,
) {
  const changes = differences(before, given);
  const opening = debt !== '0' && owed === undefined ? { debt, dueDate } : undefined;
  const leftOut: RowOutcome['leftOut'] =
    debt !== '0' && owed && !dec(owed).eq(debt)
      ? [['note', 'debt_kept', 'debt', { kept: owed }]]
      : [];
  const after = { id, name: '', ...before, ...changes };
  const fields = describe(before, { ...changes, ...opening });
  return { row, name: after.name, isNew: !before, fields, leftOut, after, opening };
}

export const customerImporter: Importer<CustomerValues> = {
  kind: 'customers',
  guards: {},
  opening: 'debt',
  tables: [customers, sales],

  stored(ctx, page) {
    const { id, name, phone } = customers;
    const select = ctx.db.select({ id, name, phone }).from(customers);
    return listPage(select, { where: own(ctx, customers), by: { id } }, page);
  },

  async compare(ctx, rows, branchId) {
    ctx.lock('customer import');
    const ids = idsOf(rows);
    const stored = indexBy(
      await ctx.db
        .select()
        .from(customers)
        .where(own(ctx, customers, anyOf(customers.id, ids))),
      'id',
    );
    const debtors = await debtorsAmong(ctx, [...stored.keys()]);
    const outcomes = rows.map((row) =>
      compareCustomer(row, stored.get(row.id), debtors.get(row.id)),
    );

    function save() {
      const changed = outcomes.filter(({ fields }) => fields.length > 0);
      if (changed.length > 0)
        saveCustomers(
          ctx,
          changed.map(({ after }) => after),
        );
      const debts = changed.flatMap(({ after, opening }) =>
        opening
          ? {
              customerId: after.id,
              amount: dec(opening.debt),
              dueDate: opening.dueDate ?? ctx.today,
            }
          : [],
      );
      if (branchId && debts.length > 0) recordOpeningDebts(ctx, branchId, debts);
    }
    return { outcomes, save };
  },
};
