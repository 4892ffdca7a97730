import { seesSales } from '@erp/core/permissions';
import { foldForSearch } from '@erp/core/rules/typed-text';
import type { CustomerChanges, CustomerQuery, NewCustomer } from '@erp/core/schemas/customers';
import { eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { customers, sales } from '../../db/schema';
import { notFound } from '../../failure';
import { debtsWhere } from '../debts/owed';
import type { Context } from '../shared/context';
import { idReused } from '../shared/once';
import { listPage } from '../shared/paging';
import { byId, findRow, hasRow, matching, own } from '../shared/rows';

const debts = (ctx: Context, condition?: SQL) =>
  sql`from ${sales} where ${debtsWhere(ctx, eq(sales.customerId, customers.id), condition)}`;

const lateDebts = (ctx: Context) => debts(ctx, lt(sales.dueDate, ctx.today));

const selectCustomers = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(customers),
      balance: sql<string>`(select round(coalesce(sum(total - paid_amount), 0), ${ctx.business.decimals}) ${debts(ctx)})`,
      // For an EXISTS here, the planner would hash every overdue debt of the business.
      overdue: sql<boolean>`(select count(*) > 0 ${lateDebts(ctx)})`,
    })
    .from(customers);

export function listCustomers(ctx: Context, query: CustomerQuery) {
  const where = own(
    ctx,
    customers,
    matching(customers.searchText, query.q),
    query.owing ? sql`exists (select ${debts(ctx)})` : undefined,
    query.overdue ? sql`exists (select ${lateDebts(ctx)})` : undefined,
  );
  return listPage(
    selectCustomers(ctx),
    { where, by: { searchText: customers.searchText, id: customers.id } },
    query,
  );
}

export async function getCustomer(ctx: Context, id: string) {
  const [customer] = await selectCustomers(ctx).where(byId(ctx, customers, id));
  if (!customer) throw notFound('Customer');
  return customer;
}

export function saveCustomers(ctx: Context, given: readonly NewCustomer[]) {
  const rows = given.map(({ id, name, phone = null }) => {
    const searchText = foldForSearch(`${name} ${phone ?? ''} ${phone?.replace(/\D/g, '') ?? ''}`);
    return { id, name, phone, searchText, changedAt: ctx.now };
  });
  ctx.stage.upsert(customers, rows);
  ctx.announce({ topic: 'customers' }, { anyOf: seesSales });
}

export async function createCustomer(ctx: Context, input: NewCustomer) {
  // Imported customers came from no request, so nothing else guards their ids.
  if (await hasRow(ctx, customers, eq(customers.id, input.id))) throw idReused();
  saveCustomers(ctx, [input]);
  return getCustomer(ctx, input.id);
}

export async function updateCustomer(ctx: Context, id: string, changes: CustomerChanges) {
  saveCustomers(ctx, [
    { ...(await findRow(ctx, customers, id, 'Customer', { lock: true })), ...changes },
  ]);
  return getCustomer(ctx, id);
}
