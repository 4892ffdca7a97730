import { sql } from 'drizzle-orm';
import type { Check } from './check';

export const returnChecks: Check[] = [
  {
    rule: "A sale's refunds never exceed what was paid for it",
    breaches: ({ businessId }) => sql`
      select s.id, sum(r.cash_amount + r.card_amount) as refunded from returns r
      join sales s on s.business_id = r.business_id and s.id = r.sale_id
      where r.business_id = ${businessId}
      group by s.id, s.total, s.paid_amount, s.written_off
      having sum(r.amount) > s.total or sum(r.cash_amount + r.card_amount) > s.paid_amount - s.written_off
        - coalesce(sum(r.debt_cancelled + r.write_off_cancelled) filter (where r.kind <> 'void'), 0)`,
  },
  {
    rule: "The sellers' daily totals equal the sales less what was given back",
    breaches: ({ businessId }) => sql`
      select sum(amount) as difference from (
        select total as amount from sales where business_id = ${businessId} and number is not null
        union all
        select -amount from returns where business_id = ${businessId}
        union all
        select returned + voided - sold from seller_days where business_id = ${businessId}
      ) both_sides
      having sum(amount) <> 0`,
  },
];
