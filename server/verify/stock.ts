import { sql } from 'drizzle-orm';
import { differsFromAccount, type Check } from './check';

export const stockChecks: Check[] = [
  {
    rule: 'Each stock level is the sum of its moves',
    breaches: ({ businessId }) => sql`
      select item_id, branch_id, sum(qty) as difference from (
        select item_id, branch_id, qty from stock_levels where business_id = ${businessId}
        union all
        select item_id, branch_id, -qty from stock_moves where business_id = ${businessId}
      ) both_sides
      group by item_id, branch_id having sum(qty) <> 0`,
  },
  {
    rule: 'Stock valuation equals the inventory account, but for rounding',
    breaches({ businessId, decimals }) {
      const valuation = sql`
        select sum(l.qty * i.cost) from stock_levels l
        join items i on i.business_id = l.business_id and i.id = l.item_id
        where l.business_id = ${businessId}`;
      // One minor unit a document, and an average's last decimal on all that came in before it.
      const rounding = sql`
        select power(0.1, ${decimals}::int) * (
          (select count(distinct (ref_id, at)) from stock_moves where business_id = ${businessId}) +
          (select count(*) from activities where business_id = ${businessId} and action = 'item.cost_changed')
        ) + (
          select coalesce(sum(drift), 0) from (
            select 0.0000005 * count(*) * sum(abs(qty)) as drift from stock_moves
            where business_id = ${businessId} and type <> 'transfer' and (qty > 0 or type <> 'sale')
            group by item_id
          ) by_item
        )`;
      return differsFromAccount({ businessId, decimals }, 'inventory', valuation, rounding);
    },
  },
];
